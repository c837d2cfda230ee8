import { z } from 'zod';
import { roomSharings } from '@sesafar/rules';
import { ministryDetails } from './arrangements';
import { count } from './fields';
import { identity } from './people';
import { officeFields } from './roster';

/** What a column can hold. `birth` is a place and a date in one cell. */
export const columnFields = [...officeFields, 'lastName', 'birth'] as const;
export type ColumnField = (typeof columnFields)[number];

export const dateOrders = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof dateOrders)[number];

const ASSIGNED = `[A-Z]{1,2}:(${columnFields.join('|')}|none)`;

/** Each overrides what the import would find by itself. */
export const importChoices = z.object({
  sheet: count(0, 999).optional(),
  columns: z
    .string()
    .max(2000)
    .regex(new RegExp(`^${ASSIGNED}(,${ASSIGNED})*$`), 'Write it like B:name,E:none')
    .optional(),
  /** For the columns whose own dates do not tell. */
  dateOrder: z.enum(dateOrders).optional(),
});
export type ImportChoices = z.output<typeof importChoices>;

const importProblem = z.object({
  field: z.enum(officeFields),
  reason: z.enum(['missing', 'unreadable', 'ambiguous_date', 'digits_lost', 'number_taken']),
  /** As the cell has it. */
  value: z.string(),
  message: z.string(),
});
export type ImportProblem = z.output<typeof importProblem>;

/** A phone number identifies nobody, so one that cannot be read is only left blank. */
export const stopsImport = ({ field }: ImportProblem): boolean => field !== 'phone';

const importRow = z.object({
  /** Its number in the sheet. */
  row: z.number(),
  ...identity.shape,
  passportNo: z.string().nullable(),
  passportExpiry: z.string().nullable(),
  ...ministryDetails.shape,
  phone: z.string().nullable(),
  roomType: z.enum(roomSharings).nullable(),
  /** `listed` is on the roster already, `completes` also fills in blanks there, and `repeated` is an earlier row again. */
  outcome: z.enum(['new', 'listed', 'completes', 'repeated']),
  problems: z.array(importProblem),
});
export type ImportRow = z.output<typeof importRow>;

export const importReport = z.object({
  /** Both are 0 in a preview, and when any row has a problem that stops the import. */
  added: z.number(),
  completed: z.number(),
  rows: z.array(importRow),
  /** Rows under the header that hold no person, such as a total or a signature. */
  skipped: z.array(z.object({ row: z.number(), text: z.string() })),
  sheets: z.array(z.string()),
  sheet: z.number(),
  columns: z.array(
    z.object({ letter: z.string(), heading: z.string(), sample: z.string(), field: z.enum(columnFields).nullable() }),
  ),
  /** Before the import. */
  seatsLeft: z.number(),
});
export type ImportReport = z.output<typeof importReport>;
