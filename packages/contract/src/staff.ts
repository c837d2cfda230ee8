import { z } from 'zod';
import { staffStates } from '@sesafar/rules';
import { instant, phoneOrNone } from './fields';
import { partner, partnerApplication } from './partners';

export const staffMember = z.object({
  id: z.string(),
  companyName: z.string(),
  /** The e-mail address or phone that was invited. */
  target: z.string(),
  /** Null until the invitation is accepted, so that inviting never tells whether an account exists. */
  name: z.string().nullable(),
  state: z.enum(staffStates),
  /** When an invitation lapses. */
  expiresAt: instant,
  joinedAt: instant.nullable(),
});
export type StaffMember = z.output<typeof staffMember>;

/** What an admin checks against the ministry's register. */
export const registration = partnerApplication.pick({ companyName: true, licenseNo: true });

/** An empty `phone` gives pilgrims the owner's. */
export const companyDetails = partnerApplication.omit({ category: true }).extend({ phone: phoneOrNone.unwrap() });

export const ownCompany = partner.extend({
  phone: z.string().nullable(),
  /** A new name or licence number that waits for an admin. */
  change: z.object({ companyName: z.string(), licenseNo: z.string(), askedAt: instant }).nullable(),
});
export type OwnCompany = z.output<typeof ownCompany>;

export const companyAct = z.object({
  id: z.string(),
  actorName: z.string(),
  /** The name of the route that was called. */
  action: z.string(),
  /** Of the offering and the departure that it was done to. */
  title: z.string().nullable(),
  startDate: z.string().nullable(),
  at: instant,
});
