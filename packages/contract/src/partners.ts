import { z } from 'zod';
import { categories, partnerStates } from '@sesafar/rules';
import { instant, line, optionalText, properName } from './fields';

export const partnerApplication = z.object({
  companyName: properName(100),
  licenseNo: line(60),
  category: z.enum(categories),
  /** The company in its own words, for its public page. */
  about: optionalText(2000).optional(),
});
export type PartnerApplication = z.output<typeof partnerApplication>;

/** Who stands behind an offering. */
export const partnerSummary = z.object({
  id: z.string(),
  companyName: z.string(),
  licenseNo: z.string(),
  /** False before approval and while suspended. */
  verified: z.boolean(),
  /** When an admin checked the licence. */
  verifiedAt: instant.nullable(),
});
export type PartnerSummary = z.output<typeof partnerSummary>;

const company = partnerSummary.extend({ category: z.enum(categories), about: z.string() });

/** A partner as they and admins see it. */
export const partner = company.extend({
  userId: z.string(),
  state: z.enum(partnerStates),
  /** What the admin wrote with the latest decision. */
  note: z.string(),
  appliedAt: instant,
});
export type Partner = z.output<typeof partner>;

/** A partner as anyone sees it. */
export const partnerPage = company.extend({
  completedOrders: z.number(),
  rating: z.number(),
  reviewCount: z.number(),
});
export type PartnerPage = z.output<typeof partnerPage>;
