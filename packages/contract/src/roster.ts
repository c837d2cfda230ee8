import { z } from 'zod';
import {
  departureActKinds,
  documentTypes,
  genders,
  ministryFields,
  roomSharings,
  tidyName,
  visaStates,
  type DocumentType,
} from '@sesafar/rules';
import { clearable, ministryDetails, ministryForm, pastDate, rosterHotel, visaFile } from './arrangements';
import { passportNo } from './documents';
import { calendarDate, count, instant, line, phone, problem, properName, text } from './fields';
import { categoryFacts } from './offering-facts';
import { manifestOrder, manifestTraveller } from './partner-console';

export const officePilgrimForm = z.object({
  name: properName(100).overwrite(tidyName),
  gender: clearable(z.enum(genders)),
  birthDate: clearable(pastDate),
  passportNo: clearable(passportNo.transform((number) => number || null)),
  passportExpiry: clearable(calendarDate),
  phone: clearable(phone),
  roomType: clearable(z.enum(roomSharings)),
  ...ministryForm.shape,
});
export type OfficeDetails = Required<z.output<typeof officePilgrimForm>>;
export type OfficeField = keyof OfficeDetails;
export const officeFields = officePilgrimForm.keyof().options;

export const roomNumber = line(12).toUpperCase();
export const busForm = z.object({ seats: count(6, 100) });

const rosterPerson = manifestTraveller.extend({
  ...ministryDetails.shape,
  missingDetails: z.array(z.enum(ministryFields)),
  /** Both are null for an office pilgrim. */
  orderId: z.string().nullable(),
  order: manifestOrder
    .pick({ code: true, status: true, balanceIdr: true, notes: true })
    .extend({ overdue: z.boolean() })
    .nullable(),
  phone: z.string().nullable(),
  /** `not_asked` is for an order that needs none. */
  passport: z.enum(['valid', 'no_expiry', 'missing', 'rejected', 'expires_too_soon', 'not_asked']),
  /** The documents of which they have sent a copy. */
  copies: z.array(z.enum(documentTypes)),
  visaState: z.enum(visaStates),
  visaFile: visaFile.nullable(),
  roomType: z.enum(roomSharings),
  familyId: z.string().nullable(),
  /** A room's number for each hotel's key. */
  rooms: z.record(z.string(), z.string()),
  bus: z.number().nullable(),
});
export type RosterPerson = z.output<typeof rosterPerson>;

const tripPlan = categoryFacts.package.pick({ stays: true, itinerary: true, roomSharing: true });

export const roster = z.object({ hotels: z.array(rosterHotel), plan: tripPlan, people: z.array(rosterPerson) });
export type Roster = z.output<typeof roster>;

export const rosterDownloads = ['flight', 'rooming', 'siskopatuh', 'cards', 'copies'] as const;
export type RosterDownload = (typeof rosterDownloads)[number];

const reason = text(500);

export const newDates = z
  .object({ startDate: calendarDate, endDate: calendarDate })
  .refine(({ startDate, endDate }) => startDate <= endDate, problem('date_order', 'endDate'));
export const moveForm = newDates.safeExtend({ note: reason });
export const revisionForm = tripPlan.omit({ roomSharing: true }).extend({ note: reason });

export const changePreview = z.object({
  orders: z.number(),
  /** Orders that await payment. They move too, but a partner is not told whose they are. */
  holds: z.number(),
  /** Everyone on the roster, with the documents that would run out too soon on those dates. */
  people: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      orderCode: z.string().nullable(),
      failing: z.array(z.object({ type: z.enum(documentTypes), validUntil: z.string(), already: z.boolean() })),
    }),
  ),
  needsAdmin: z.enum(['shorter', 'too_soon']).nullable(),
  /** Why nobody can move it there. */
  obstacle: z.enum(['started', 'dates_taken']).nullable(),
});
export type ChangePreview = z.output<typeof changePreview>;

const dates = z.object({ startDate: z.string(), endDate: z.string() });

export const departureChange = z.object({
  id: z.string(),
  kind: z.enum(departureActKinds),
  /** Null for an admin. */
  actorName: z.string().nullable(),
  people: z.number(),
  note: z.string(),
  dates: z.object({ from: dates, to: dates }).nullable(),
  at: instant,
});

/** One that still awaits checking is not lacked. */
export const lackedDocuments = ({ documents }: Pick<RosterPerson, 'documents'>): DocumentType[] =>
  documents.filter(({ state }) => state !== 'verified' && state !== 'uploaded').map(({ type }) => type);
