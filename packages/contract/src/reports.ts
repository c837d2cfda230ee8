import { z } from 'zod';
import { reportKinds, reportReasons, reportStates } from '@sesafar/rules';
import { id, instant, optionalText, problem } from './fields';

export const newReport = z
  .object({
    kind: z.enum(reportKinds),
    /** The review, the offering, or the chat that holds the message. */
    subjectId: id,
    /** The message's number in that chat. */
    seq: z.int32().min(1).optional(),
    reason: z.enum(reportReasons),
    note: optionalText(1000).default(''),
  })
  .refine(({ kind, seq }) => kind !== 'message' || seq, problem('required', 'seq'))
  .refine(({ reason, note }) => reason !== 'other' || note, problem('required', 'note'));

const named = z.object({ id: z.string(), name: z.string() });

export const report = z.object({
  id: z.string(),
  kind: z.enum(reportKinds),
  subjectId: z.string(),
  seq: z.number(),
  reason: z.enum(reportReasons),
  note: z.string(),
  state: z.enum(reportStates),
  createdAt: instant,
  decidedAt: instant.nullable(),
  reporter: named,
  /** Whoever wrote the review or the message, or owns the offering's company. */
  author: named,
  partner: named,
  offering: z.object({ id: z.string(), title: z.string() }),
  /** What was reported, as it now reads. */
  text: z.string(),
  /** It has been hidden, taken down or removed. */
  withdrawn: z.boolean(),
  /** How many open reports it has, this one included. */
  openCount: z.number(),
});
export type Report = z.output<typeof report>;
