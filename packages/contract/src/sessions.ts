import { z } from 'zod';
import { bareCode, CODE_DIGITS } from '@sesafar/rules';
import { problem } from './fields';
import { user } from './people';

export const signInCode = z
  .string()
  .max(40)
  .overwrite(bareCode)
  .refine((code) => /^\d+$/.test(code) && code.length === CODE_DIGITS, problem('code'));

export const session = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type Session = z.output<typeof session>;
