import { z } from 'zod';
import { bareCode, CODE_DIGITS } from '@sesafar/rules';
import { instant, problem } from './fields';
import { user } from './people';

export const signInCode = z
  .string()
  .max(40)
  .overwrite(bareCode)
  .refine((code) => /^\d+$/.test(code) && code.length === CODE_DIGITS, problem('code'));

export const session = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type Session = z.output<typeof session>;

export const signedInDevice = z.object({
  id: z.string(),
  /** Such as "Chrome, Windows". Empty if it is not known. */
  deviceName: z.string(),
  createdAt: instant,
  usedAt: instant,
  /** It is the one that asks. */
  current: z.boolean(),
});
export type SignedInDevice = z.output<typeof signedInDevice>;

export const supportContact = z.object({ email: z.string(), phone: z.string().nullable() });
export type SupportContact = z.output<typeof supportContact>;
