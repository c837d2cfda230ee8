import {
  officeFields,
  type ColumnField,
  type DateOrder,
  type ImportReport,
  type ImportRow,
  type OfficeDetails,
  type OfficeField,
} from '@sesafar/contract';
import { foldName, type CalendarDate } from '@sesafar/rules';
import type { SheetColumn } from './find-columns';
import { importProblem } from './import-problem';
import type { Cell, Sheet } from './open-workbook';
import { dateFields, readCell, type ColumnFacts } from './read-cells';
import { ordersShownBy } from './read-dates';

export type ReadRow = Omit<ImportRow, 'outcome'>;
type Cells = Record<OfficeField, Cell>;

const LONGEST_CELL = 300;
const LONGEST_SKIPPED = 80;
const NOT_A_PERSON =
  /^((sub|grand) ?)?(total|jumlah|mengetahui|catatan|keterangan|notes?|nb|ttd|hormat kami|dibuat oleh|direktur)\b|^(bus|kamar|room|rombongan|kloter|grup|group) \d+$/;

function cellsByField(cells: Cell[], ranked: SheetColumn[]): Cells {
  const found: Partial<Record<ColumnField, Cell>> = {};
  for (const { field, index } of ranked) {
    const cell = cells[index];
    if (field && cell) found[field] ??= typeof cell === 'string' ? cell.slice(0, LONGEST_CELL) : cell;
  }
  const [, place = '', date = ''] = /^(\D*?)[ ,/-]*(\d.*)?$/.exec(String(found.birth ?? '')) ?? [];
  found.birthPlace ??= place;
  found.birthDate ??= date;
  if (found.lastName) found.name = `${found.name ?? ''} ${found.lastName}`.trim();
  return Object.fromEntries(officeFields.map((field) => [field, found[field] ?? ''])) as Cells;
}

/** A column's own dates settle its order. If none of them tells, the user's answer does, or else the other columns. */
function factsOf(field: OfficeField, rows: Cells[], today: CalendarDate, answered?: DateOrder): ColumnFacts {
  const cellsOf = (of: OfficeField): Cell[] => rows.flatMap((row) => row[of] || []);
  if (field === 'nik') {
    const niks = cellsOf(field).map(String);
    // No real NIK ends in 0000.
    return {
      today,
      rounded: niks.length > 1 && niks.every((nik) => nik.endsWith('0')) && niks.some((nik) => nik.endsWith('0000')),
    };
  }
  if (!dateFields.includes(field)) return { today };
  const own = ordersShownBy(cellsOf(field));
  const shown = own.length > 0 || answered ? own : ordersShownBy(dateFields.flatMap(cellsOf));
  return { today, dateOrder: shown.length === 1 ? shown[0] : answered };
}

function readRow(row: number, cells: Cells, facts: (readonly [OfficeField, ColumnFacts])[]): ReadRow {
  const readings = facts.map(([field, known]) => ({ field, ...readCell(field, cells[field], known) }));
  const details = Object.fromEntries(readings.map(({ field, value }) => [field, value ?? null])) as OfficeDetails;
  const problems = readings.flatMap(({ field, reason }) => (reason ? importProblem(field, reason, cells[field]) : []));
  return { row, ...details, name: details.name || '', problems };
}

const isIdentified = ({ gender, birthDate, passportNo, nik, problems }: ReadRow): boolean =>
  Boolean(gender ?? birthDate ?? passportNo ?? nik) ||
  problems.some(({ reason }) => reason === 'ambiguous_date' || reason === 'digits_lost');

/** Tells people from what else stands under a header: totals, signatures, a repeated header, numbered empty rows. */
export function readPeople(
  body: Sheet['rows'],
  columns: SheetColumn[],
  today: CalendarDate,
  dateOrder?: DateOrder,
): { rows: ReadRow[] } & Pick<ImportReport, 'skipped'> {
  const ranked = columns.toSorted((one, other) => one.rank - other.rank);
  const lines = body.map((line) => ({ ...line, byField: cellsByField(line.cells, ranked) }));
  const byField = lines.map((line) => line.byField);
  const facts = officeFields.map((field) => [field, factsOf(field, byField, today, dateOrder)] as const);
  const read = lines.map((line) => ({ ...line, person: readRow(line.number, line.byField, facts) }));
  const headings = new Set(columns.flatMap(({ field, heading }) => (field === 'name' ? foldName(heading) : [])));
  const lastIdentified = read.findLast(({ person }) => isIdentified(person))?.number ?? Infinity;

  const rows: ReadRow[] = [];
  const skipped: ImportReport['skipped'] = [];
  for (const {
    number,
    cells,
    person,
    byField: { name: nameCell },
  } of read) {
    const name = foldName(String(nameCell));
    const filled = cells.filter(Boolean);
    const isNumbered = /^\d{1,4}\.?$/.test(String(filled[0]));
    // A name alone, set apart under the list, is whoever signed it.
    const isInList = number < lastIdentified || isNumbered || rows.at(-1)?.row === number - 1;
    if (isIdentified(person) || (name && isInList && !NOT_A_PERSON.test(name) && !headings.has(name)))
      rows.push(person);
    else if (filled.length > 1 || !isNumbered)
      skipped.push({ row: number, text: filled.join(' ').slice(0, LONGEST_SKIPPED) });
  }
  return { rows, skipped };
}
