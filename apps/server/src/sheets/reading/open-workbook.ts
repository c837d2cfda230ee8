import { isUtf8 } from 'node:buffer';
import { parse } from 'csv-parse/sync';
import { Unzip, UnzipInflate } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import readExcelFile from 'read-excel-file/node';
import { isRefusal } from '@sesafar/contract';
import { MAX_OFFICE_PILGRIMS, visibleText } from '@sesafar/rules';
import { unreadableSheet } from './import-problem';

/** A date cell becomes its ISO text. An empty cell is ''. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  /** Only those that hold something. */
  rows: { number: number; cells: Cell[] }[];
}

/** Several times what 2,000 rows of the ministry's template and its pick lists take. */
const MAX_UNPACKED_BYTES = 32 * 1024 ** 2;
/** Deflate packs a thousand to one at most, so one step unpacks to 4 MB or less. */
const UNPACK_STEP_BYTES = 4096;
const MAX_COLUMNS = 100;
/** Enough to tell that a sheet has too many, whatever its titles and totals take. */
export const MAX_ROWS_READ = 2 * MAX_OFFICE_PILGRIMS;

/** With the empty ones, of which Excel may save a million after the last pilgrim. */
const MAX_CSV_ROWS = 5 * MAX_ROWS_READ;

const MEANS_EMPTY = /^([-–—.?]+|0|#?n\/?a|null|none|nan|kosong|belum( ada)?|tidak ada|(dalam |on )?proses|menyusul)$/i;

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value || '';
  if (value instanceof Date) return Number.isNaN(+value) ? '#VALUE!' : value.toISOString().slice(0, 10);
  const text = visibleText(String(value ?? '')).replace(/\s+/g, ' ');
  // Both are ways to make Excel keep digits or a leading "=" as text.
  const bare = text.replace(/^="(.*)"$/, '$1').replace(/^['’‘`](?=[\d=+@-]|[A-Z]{1,2} ?\d)/, '');
  return MEANS_EMPTY.test(bare) ? '' : bare;
}

function toSheet(name: string, data: unknown[][]): Sheet {
  const rows: Sheet['rows'] = [];
  for (const [index, values] of data.entries()) {
    const cells = values.slice(0, MAX_COLUMNS).map(toCell);
    if (cells.some(Boolean) && rows.push({ number: index + 1, cells }) === MAX_ROWS_READ) break;
  }
  return { name, rows };
}

/** Counts what really comes out, since the sizes that an archive states can be false. */
function refuseIfHuge(archive: Buffer): void {
  let unpacked = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < archive.length; at += UNPACK_STEP_BYTES) {
    unzip.push(archive.subarray(at, at + UNPACK_STEP_BYTES));
    if (unpacked > MAX_UNPACKED_BYTES) throw unreadableSheet('unpacks_too_large');
  }
}

async function openExcel(bytes: Buffer): Promise<Sheet[]> {
  refuseIfHuge(bytes);
  const kind = (await fileTypeFromBuffer(bytes))?.ext ?? 'zip';
  if (!/^(zip|xl)/.test(kind)) throw unreadableSheet('save_as_xlsx');
  return (await readExcelFile(bytes)).map(({ sheet, data }) => toSheet(sheet, data));
}

/** Excel's "Unicode Text" is UTF-16, and its plain CSV is in the code page of Windows. */
function encodingOf(bytes: Buffer): string {
  if (isUtf8(bytes)) return 'utf8';
  return /^(fffe|feff)/.test(bytes.toString('hex', 0, 2)) ? 'utf16' : 'win1252';
}

function openText(bytes: Buffer): Sheet[] {
  const text = iconv.decode(bytes, encodingOf(bytes));
  // The old .xls and a workbook with a password are binary, and many systems export an HTML table under that name.
  if (/^\s*(<|%PDF)|\0/.test(text)) throw unreadableSheet('save_as_xlsx');
  const uses = (mark: string): number =>
    text
      .slice(0, UNPACK_STEP_BYTES)
      .replace(/"[^"]*"/g, '')
      .split(mark).length;
  const delimiter = [';', '\t', ',', '|'].reduce((most, mark) => (uses(mark) > uses(most) ? mark : most));
  const lenient = {
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
  };
  return [toSheet('CSV', parse(text, { delimiter, to: MAX_CSV_ROWS, ...lenient }))];
}

/** A file's kind is told from its bytes, whatever its name says. */
export async function openWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    return bytes.toString('latin1', 0, 4) === 'PK\x03\x04' ? await openExcel(bytes) : openText(bytes);
  } catch (error) {
    throw isRefusal(error) ? error : unreadableSheet('damaged');
  }
}
