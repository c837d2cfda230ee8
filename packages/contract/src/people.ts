import { z } from 'zod';
import {
  addDays,
  dayInRiyadh,
  genders,
  isCountryCode,
  languages,
  linkStates,
  roles,
  userStatuses,
} from '@sesafar/rules';
import { calendarDate, instant, optionalText, problem, properName } from './fields';

export const personalDetails = z.object({
  name: properName(100),
  // A day's grace, because Indonesia's day starts before Riyadh's.
  birthDate: calendarDate
    .refine((date) => date <= addDays(dayInRiyadh(new Date()), 1), problem('future_date'))
    .nullish(),
  gender: z.enum(genders).nullish(),
  nationality: z.string().trim().toUpperCase().refine(isCountryCode, problem('country')).optional(),
});

export const travellerDetails = personalDetails.extend({
  /** What they are to the account's owner, in the owner's words: "Ibu". */
  kinship: optionalText(40).optional(),
});

export const identity = z.object({
  /** Empty until a new user gives it. */
  name: z.string(),
  birthDate: z.string().nullable(),
  gender: z.enum(genders).nullable(),
});

const person = { id: z.string(), ...identity.shape, nationality: z.string() };

export const user = z.object({
  ...person,
  role: z.enum(roles),
  /** Works for a partner and does not own it. */
  staff: z.boolean().optional(),
  status: z.enum(userStatuses),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  language: z.enum(languages),
  walletEnabled: z.boolean(),
  createdAt: instant,
});
export type User = z.output<typeof user>;

/** The user (with the user's own id) or someone in their care. */
export const traveller = z.object({ ...person, kinship: z.string() });
export type Traveller = z.output<typeof traveller>;

export const familyLink = z.object({
  id: z.string(),
  pilgrimId: z.string(),
  pilgrimName: z.string(),
  /** Null until the invitation is accepted, so that inviting never tells whether an account exists. */
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  target: z.string(),
  canBook: z.boolean(),
  state: z.enum(linkStates),
  /** When an invitation lapses. */
  expiresAt: instant,
});
export type FamilyLink = z.output<typeof familyLink>;
