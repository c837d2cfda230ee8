import { z } from 'zod';
import { addDays, bareCode, cities, dayInRiyadh, ministryFields, visaStates } from '@sesafar/rules';
import { calendarDate, ifStated, problem, properName } from './fields';

type Clearable<Field extends z.ZodType> = z.ZodOptional<z.ZodType<z.output<Field> | null, z.input<Field> | '' | null>>;

/** Left out, it stays as it is. A blank clears it. */
export function clearable<Field extends z.ZodType>(field: Field): Clearable<Field> {
  const blankAsNull = (value: unknown): unknown => ifStated(z.unknown()).parse(value) ?? null;
  return z.preprocess(blankAsNull, field.nullable()).optional() as Clearable<Field>;
}

const nik = z
  .string()
  .max(40)
  .overwrite((typed) => bareCode(typed).replace(/\./g, ''))
  .refine((digits) => /^\d{16}$/.test(digits), problem('nik'));

// A day's grace, because Indonesia's day starts before Riyadh's.
export const pastDate = calendarDate.refine(
  (date) => date <= addDays(dayInRiyadh(new Date()), 1),
  problem('future_date'),
);

/** What SISKOPATUH, the ministry's register of umrah pilgrims, asks beyond the passport. */
export const ministryForm = z.object({
  nik: clearable(nik),
  birthPlace: clearable(properName(60)),
  fatherName: clearable(properName(100)),
  passportIssuedOn: clearable(pastDate),
  passportIssuePlace: clearable(properName(60)),
});

const known = z.string().nullable();
export const ministryDetails = z.object({
  nik: known,
  birthPlace: known,
  fatherName: known,
  passportIssuedOn: known,
  passportIssuePlace: known,
});
export type MinistryDetails = z.output<typeof ministryDetails>;

export const rosterHotel = z.object({ key: z.string(), city: z.enum(cities), hotelName: z.string().optional() });

export const visaFile = z.object({ key: z.string(), mediaType: z.string() });

/** What the agency has arranged for one traveller of an order. */
export const arrangement = z.object({
  travellerId: z.string(),
  name: z.string(),
  visaState: z.enum(visaStates),
  /** Only for the order's pilgrim, and the account that keeps the traveller. */
  visaFile: visaFile.nullable(),
  rooms: z.array(rosterHotel.extend({ number: z.string(), mates: z.array(z.string()) })),
  bus: z.number().nullable(),
  /** Only for the account that keeps the traveller, and only while the agency can still use them. */
  ministry: z.object({ details: ministryDetails, missing: z.array(z.enum(ministryFields)) }).nullable(),
});
export type Arrangement = z.output<typeof arrangement>;
