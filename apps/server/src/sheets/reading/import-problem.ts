import { Refusal, type DetailsByCode, type ImportProblem } from '@sesafar/contract';

const LONGEST_VALUE = 100;

const messages: Record<ImportProblem['reason'], string> = {
  missing: 'It is empty',
  unreadable: 'It cannot be read as that',
  ambiguous_date: 'Day and month could be either way round. Send dateOrder as day_first or month_first',
  digits_lost: 'Excel kept only 15 of the 16 digits of this NIK. Format the column as Text and type it again',
  number_taken: 'Someone else has this number',
};

export function importProblem(
  field: ImportProblem['field'],
  reason: ImportProblem['reason'],
  cell: string | number,
): ImportProblem {
  return { field, reason, value: String(cell).slice(0, LONGEST_VALUE), message: `${field}: ${messages[reason]}` };
}

const causes: Record<DetailsByCode['sheet_unreadable']['reason'], string> = {
  save_as_xlsx: 'This is not an .xlsx, .xlsm or .csv file, or it has a password. Open it in Excel and save it as .xlsx',
  damaged: 'The file is damaged. Open it in Excel and save it as .xlsx again',
  unpacks_too_large: 'The file unpacks to far more than a roster needs. Copy the pilgrims into a new workbook',
  no_header: 'No row of headings was found. Put one above the pilgrims, such as Nama, Tanggal Lahir, No Paspor',
  no_rows: 'No pilgrim was found under the headings',
};

export const unreadableSheet = (reason: keyof typeof causes): Refusal =>
  new Refusal('sheet_unreadable', { reason }, causes[reason]);
