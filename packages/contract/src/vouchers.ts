import { z } from 'zod';
import { line } from './fields';

export const orderFileDetails = z.object({ title: line(80) });

const orderFile = z.object({ key: z.string(), title: z.string(), mediaType: z.string(), sizeBytes: z.number() });
export type OrderFile = z.output<typeof orderFile>;

export const voucher = z.object({
  code: z.string(),
  /** Opens the order, for whoever may see it. */
  link: z.string(),
  /** The link as a QR code. */
  qrSvg: z.string(),
  /** Changes whenever the PDF would read differently, so that a saved copy can be replaced. */
  edition: z.string(),
  /** What the partner attached, oldest first. Empty for a family member who booked. */
  files: z.array(orderFile),
});
export type Voucher = z.output<typeof voucher>;
