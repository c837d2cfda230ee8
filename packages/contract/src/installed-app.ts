import { z } from 'zod';

export const appVersion = z.string().regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/, 'must be a version such as 1.1.0');

/** Where the phone app is updated. */
export interface StoreLinks {
  android: string;
  ios: string | null;
}

export const crashReport = z.object({
  /** A screen could not be drawn, nothing caught an error, or nothing handled a rejected promise. */
  kind: z.enum(['render', 'uncaught', 'rejection']),
  platform: z.enum(['android', 'ios', 'web']),
  appVersion,
  name: z.string().max(100),
  message: z.string().max(1000),
  stack: z.string().max(8000),
});
export type CrashReport = z.output<typeof crashReport>;
