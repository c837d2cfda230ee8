import { z } from 'zod';
import { bareCode, documentStates, documentTypes } from '@sesafar/rules';
import { instant, line, problem } from './fields';

export const documentLabel = line(60);

export const passportNo = z
  .string()
  .max(40)
  .overwrite(bareCode)
  .refine((number) => /^([A-Z0-9]{5,20})?$/.test(number), problem('passport_no'));

export const travelDocument = z.object({
  id: z.string(),
  userId: z.string(),
  travellerId: z.string(),
  type: z.enum(documentTypes),
  /** What an `other` document is, in its owner's words: KTP, family card, marriage book. */
  label: z.string().nullish(),
  fileKey: z.string(),
  mediaType: z.string(),
  expiryDate: z.string().nullable(),
  passportNo: z.string().nullable(),
  /** On a vaccination certificate, the day of the meningitis shot. */
  issuedDate: z.string().nullable(),
  state: z.enum(documentStates),
  rejectReason: z.string().nullable(),
  createdAt: instant,
});
export type TravelDocument = z.output<typeof travelDocument>;

/** `document_missing` lists these as `details.problems`. Of someone else's traveller, a viewer learns only `not_ready`. */
export const documentProblem = z.object({
  travellerId: z.string(),
  travellerName: z.string(),
  reason: z.enum(['missing', 'rejected', 'expires_too_soon', 'same_number', 'not_ready']),
  type: z.enum(documentTypes).optional(),
  validUntil: z.string().optional(),
});
export type DocumentProblem = z.output<typeof documentProblem>;
