import { z } from 'zod';
import {
  asciiDigits,
  DEFAULT_PAGE_SIZE,
  looksBlank,
  MAX_PAGE_SIZE,
  parseClockTime,
  parseRupiah,
  readCalendarDates,
  readPhones,
  startInJakarta,
  targetKind,
  visibleText,
} from '@sesafar/rules';

/** Why typed input could not be read. A zod issue carries the key as `params.problem`, for the app to translate. */
export const fieldProblems = {
  characters: 'Holds characters that cannot be stored',
  number: 'Enter a number',
  two_decimals: 'Enter at most two decimals, such as 2.75',
  amount: 'Enter whole rupiah, such as 1.250.000',
  date: 'Enter a real date, such as 2027-03-15',
  ambiguous_date: 'Day and month could be either way round: write it like 2027-03-15 or 15 Mar 2027',
  date_order: 'The end cannot come before the start',
  no_night: 'Check-out must be after check-in',
  too_many_days: 'This can last 90 days at most',
  future_date: 'This date cannot be in the future',
  email: 'Enter an e-mail address, such as nama@example.com',
  phone: 'Enter a phone number, such as 0812-3456-7890',
  ambiguous_phone: 'This could be a Saudi mobile or an Indonesian landline: start it with +966 or +62',
  name: 'A name needs at least one letter',
  code: 'Enter the 6 digits of the code',
  country: 'Enter a two-letter country code, such as ID',
  passport_no: 'Enter the letters and digits of the passport number',
  time: 'Enter a time on the 24-hour clock, such as 16:30',
  account_no: 'Enter the 5 to 34 digits of the account number',
  flight_no: 'Enter a flight number, such as GA 980',
  repeated: 'The same one is listed twice',
  fee_order: 'The fee cannot fall as the start comes nearer',
  join_code: 'Enter the 8 letters and digits of the code',
  nik: 'Enter the 16 digits of the NIK',
  required: 'Required',
} as const;
export type FieldProblem = keyof typeof fieldProblems;

/** The second argument of a `refine`. */
export function problem(key: FieldProblem, field?: string): { message: string; params: object; path: string[] } {
  return { message: fieldProblems[key], params: { problem: key }, path: field ? [field] : [] };
}

function unreadable(context: z.RefinementCtx, key: FieldProblem): never {
  context.addIssue({ code: 'custom', ...problem(key) });
  return z.NEVER;
}

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Free text that may be empty, as it is if nothing of it can be seen. */
export function optionalText(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((value) => (looksBlank(value) ? '' : value.trim()))
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), problem('characters'));
}

export function text(maxLength: number): z.ZodString {
  return optionalText(maxLength).min(1);
}

/** A title or a label: one line, with runs of white space folded. */
export function line(maxLength: number): z.ZodString {
  return optionalText(maxLength)
    .overwrite((value) => visibleText(value).replace(/\s+/g, ' '))
    .min(1);
}

/** Of a person, a company or a bank. */
export function properName(maxLength: number): z.ZodString {
  return line(maxLength).refine((name) => /\p{L}/u.test(name), problem('name'));
}

const typed = z.string().overwrite(visibleText).overwrite(asciiDigits).max(254);
const numberOrTyped = z.union([z.number(), typed]);
type Numeric = z.ZodType<number, number | string>;

/** A number, or its digits as a query or a form holds them. */
export function numeric(range: z.ZodNumber): Numeric {
  return numberOrTyped
    .transform((value, context) => {
      if (typeof value === 'number') return value;
      // In a count, "1.000" is a thousand. Elsewhere a dot or a comma starts the fraction.
      if (range.format === 'safeint') return parseRupiah(value) ?? unreadable(context, 'number');
      return /^-?\d+([.,]\d+)?$/.test(value) ? Number(value.replace(',', '.')) : unreadable(context, 'number');
    })
    .pipe(range);
}

export function count(min: number, max: number): Numeric {
  return numeric(z.int().min(min).max(max));
}

export function rupiah(minIdr: number, maxIdr: number): Numeric {
  return numberOrTyped
    .transform((value, context) =>
      typeof value === 'number' ? value : (parseRupiah(value) ?? unreadable(context, 'amount')),
    )
    .pipe(z.int().min(minIdr).max(maxIdr));
}

export const flag = z.union([z.boolean(), z.stringbool()]);

type Stated<Field extends z.ZodType> = z.ZodOptional<
  z.ZodType<z.output<Field> | undefined, z.input<Field> | '' | null>
>;

/** A field that may be left out. A blank, as a form or a link holds it, counts as left out. */
export function ifStated<Field extends z.ZodType>(field: Field): Stated<Field> {
  const dropBlank = (value: unknown): unknown =>
    value === null || (typeof value === 'string' && looksBlank(value)) ? undefined : value;
  return z.preprocess(dropBlank, field.optional()).optional() as Stated<Field>;
}

export function setOf<const Values extends readonly string[]>(
  values: Values,
): z.ZodArray<z.ZodType<Values[number], Values[number]>> {
  return z
    .array(z.enum(values) as z.ZodType<Values[number], Values[number]>)
    .overwrite((chosen) => [...new Set(chosen)]);
}

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

function readDate(value: string, context: z.RefinementCtx): string {
  const [date, other] = readCalendarDates(value);
  return other ? unreadable(context, 'ambiguous_date') : (date ?? unreadable(context, 'date'));
}

export const calendarDate = typed.transform(readDate);

export const clockTime = typed.transform((value, context) => parseClockTime(value) ?? unreadable(context, 'time'));

const isoMoment = z.iso.datetime({ offset: true }).regex(/^(19|2\d)/);

/** An instant in ISO 8601, or a day, which stands for its start in Jakarta. */
export const typedMoment = typed.transform((value, context) =>
  isoMoment.safeParse(value).success ? new Date(value) : startInJakarta(readDate(value, context)),
);

const emailAddress = z.email();
const readTarget = {
  email: (value: string, context: z.RefinementCtx): string =>
    emailAddress.safeParse(value.toLowerCase()).data ?? unreadable(context, 'email'),
  phone(value: string, context: z.RefinementCtx): string {
    const [number, other] = readPhones(value);
    return other ? unreadable(context, 'ambiguous_phone') : (number ?? unreadable(context, 'phone'));
  },
};
export const email = typed.transform(readTarget.email);
export const phone = typed.transform(readTarget.phone);
export const phoneOrNone = typed.transform((value, context) => value && readTarget.phone(value, context)).default('');
export const target = typed.transform((value, context) => readTarget[targetKind(value)](value, context));

/** An instant in an answer. The server gives a Date, and the caller gets ISO 8601 in UTC. */
export const instant = z
  .union([z.date(), z.string()])
  .transform((value) => new Date(value).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: count(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Paged<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
