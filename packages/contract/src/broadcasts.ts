import { z } from 'zod';
import { broadcastAudiences, broadcastTargets, MAX_BROADCAST_LENGTH } from '@sesafar/rules';
import { instant, line, text } from './fields';

export const broadcastDetails = z.object({
  title: line(100),
  body: text(MAX_BROADCAST_LENGTH),
  audience: z.enum(broadcastAudiences).default('everyone'),
  target: z.enum(broadcastTargets).default('/notifications'),
});

export const broadcast = broadcastDetails.extend({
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
