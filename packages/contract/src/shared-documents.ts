import { z } from 'zod';
import { documentTypes } from '@sesafar/rules';
import { instant } from './fields';

export const sharedDocument = z.object({
  id: z.string(),
  orderId: z.string(),
  partnerName: z.string(),
  travellerId: z.string(),
  travellerName: z.string(),
  type: z.enum(documentTypes),
  sharedAt: instant,
  /** Whether the partner can still open it. */
  live: z.boolean(),
  /** These three are null once it is taken back, replaced or deleted. */
  label: z.string().nullable(),
  documentId: z.string().nullable(),
  mediaType: z.string().nullable(),
  openCount: z.number(),
});
export type SharedDocument = z.output<typeof sharedDocument>;

export const copyOpening = z.object({
  id: z.string(),
  at: instant,
  /** Empty for one of the Sesafar team, and for an account that has been deleted. */
  byName: z.string(),
  byTeam: z.boolean(),
});
