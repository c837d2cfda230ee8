import { z } from 'zod';
import { broadcastAudiences, broadcastTargets, MAX_BROADCAST_LENGTH } from '@sesafar/rules';
import { id, ifStated, instant, line, text } from './fields';

export const broadcastDetails = z.object({
  title: line(100),
  body: text(MAX_BROADCAST_LENGTH),
  audience: z.enum(broadcastAudiences).default('everyone'),
  /** Narrows the audience to those who have a paid order on this departure, or travel on one. */
  slotId: ifStated(id),
  target: z.enum(broadcastTargets).default('/notifications'),
});

export const bookedDeparture = z.object({
  id: z.string(),
  title: z.string(),
  partnerName: z.string(),
  startDate: z.string(),
  endDate: z.string(),
});
export type BookedDeparture = z.output<typeof bookedDeparture>;

export const broadcast = broadcastDetails.omit({ slotId: true }).extend({
  departure: bookedDeparture.pick({ title: true, startDate: true }).nullish(),
  id: z.string(),
  title: z.string(),
  body: z.string(),
  authorName: z.string(),
  /** As counted when it was sent. */
  recipientCount: z.number(),
  sentCount: z.number(),
  createdAt: instant,
  finishedAt: instant.nullable(),
});
export type Broadcast = z.output<typeof broadcast>;
