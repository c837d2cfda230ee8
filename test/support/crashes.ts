import type { CrashReport } from '@sesafar/contract';

/** One of each thing that a crash report must never hold. */
export const personalTexts = [
  'Siti Maimunah',
  'maimunah',
  'maimunah@example.test',
  '+6281234567890',
  '0812-3456-7890',
  'X7654321',
  '3174012345670001',
  'Jl. Kenanga 12, Depok',
  'Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl',
  '/orders/0194f3a2-7c1e-7b55-9d10-3f2a6c8e4b71',
  '?q=kursi+roda',
  'ibu saya sakit gula',
  'سيتي ميمونة',
];

export const aCrash = (more: Partial<CrashReport> = {}): CrashReport => ({
  kind: 'render',
  platform: 'android',
  appVersion: '1.1.0',
  name: 'TypeError',
  message: 'is not a function',
  stack: 'index.android.bundle:1:4',
  ...more,
});
