import { readFile } from 'node:fs/promises';
import { isRefusal, Refusal, type ImportChoices, type ImportReport, type RefusalBody } from '@sesafar/contract';
import { MAX_OFFICE_PILGRIMS, type CalendarDate } from '@sesafar/rules';
import { findColumns, findHeader } from './find-columns';
import { unreadableSheet } from './import-problem';
import { MAX_ROWS_READ, openWorkbook } from './open-workbook';
import { readPeople, type ReadRow } from './read-people';

export interface RosterFile extends ImportChoices {
  path: string;
  today: CalendarDate;
}

export type FileReading = Pick<ImportReport, 'sheets' | 'sheet' | 'columns' | 'skipped'> & { rows: ReadRow[] };

const tooMany = (): Refusal =>
  new Refusal(
    'too_many_rows',
    { limit: MAX_OFFICE_PILGRIMS },
    `A file may hold at most ${MAX_OFFICE_PILGRIMS} pilgrims`,
  );

async function read({ path, today, ...choices }: RosterFile): Promise<FileReading> {
  const sheets = await openWorkbook(await readFile(path));
  const headers = sheets.map(findHeader);
  const merits = headers.map(({ fields, body }) => (body.length > 0 ? fields : Math.sign(fields) / 2));
  const sheet = choices.sheet ?? merits.indexOf(Math.max(...merits));
  const header = headers[sheet];
  if (!header?.fields) throw unreadableSheet('no_header');
  if (sheets[sheet]?.rows.length === MAX_ROWS_READ) throw tooMany();

  const columns = findColumns(header, today, choices.columns);
  const { rows, skipped } = readPeople(header.body, columns, today, choices.dateOrder);
  if (rows.length > MAX_OFFICE_PILGRIMS) throw tooMany();
  if (rows.length === 0 && !choices.columns) throw unreadableSheet('no_rows');
  return { sheets: sheets.map(({ name }) => name), sheet, columns, rows, skipped };
}

/** A refusal is given and not thrown, since an error loses its fields on the way out of a thread. */
export function readRosterFile(file: RosterFile): Promise<FileReading | RefusalBody> {
  return read(file).catch((error: unknown) => {
    if (isRefusal(error)) return error.toJSON();
    throw error;
  });
}
