import { officePilgrimForm, type DateOrder, type ImportProblem, type OfficeField } from '@sesafar/contract';
import { foldName, tidyName, type CalendarDate } from '@sesafar/rules';
import type { Cell } from './open-workbook';
import { readingsOf } from './read-dates';

export const dateFields: OfficeField[] = ['birthDate', 'passportExpiry', 'passportIssuedOn'];

/** What only a whole column can tell. */
export interface ColumnFacts {
  today: CalendarDate;
  dateOrder?: DateOrder;
  /** Its NIKs went through number cells before they were saved as text. */
  rounded?: boolean;
}

type Reading = { value: string | null; reason?: undefined } | { value?: undefined; reason: ImportProblem['reason'] };

const spellings = {
  gender: {
    male: /^(l|lk|m|male|man|laki( ?laki|2)?|lelaki|pria|ikhwan|mr|mstr|mst|master|tuan|tn|bapak|bpk|sdr)$/,
    female: /^(p|pr|f|w|female|woman|perempuan|wanita|akhwat|mrs|ms|miss|nyonya|ny|nona|nn|ibu|sdri)$/,
  },
  roomType: {
    quad: /quad|^qd$|ber ?(4|empat)/,
    triple: /trip|^trp$|ber ?(3|tiga)/,
    double: /do?u?ble|dobel|twin|^dbl$|ber ?(2|dua)/,
  },
};

/** No passport lasts until then, and none that is still in use ran out a century before. */
const LATEST_EXPIRY = '2079-12-31';

function readDate(field: OfficeField, cell: Cell, { today, dateOrder }: ColumnFacts): Reading {
  const [dayFirst, monthFirst] = readingsOf(cell, field === 'passportExpiry' ? LATEST_EXPIRY : today);
  if (!dayFirst) return { reason: 'unreadable' };
  if (monthFirst && !dateOrder) return { reason: 'ambiguous_date' };
  return { value: monthFirst && dateOrder === 'month_first' ? monthFirst : dayFirst };
}

/** Turns a cell into what a clerk would have typed into the form. */
function asTyped(field: OfficeField, cell: Cell, facts: ColumnFacts): Reading {
  const text = String(cell);
  if (dateFields.includes(field)) return readDate(field, cell, facts);
  switch (field) {
    case 'gender':
    case 'roomType':
      return { value: Object.entries(spellings[field]).find(([, spelt]) => spelt.test(foldName(text)))?.[0] ?? text };
    case 'nik':
      return facts.rounded || (typeof cell === 'number' ? cell >= 1e15 : /\de\+?\d+$|^\d{16}[.,]0+$/i.test(cell))
        ? { reason: 'digits_lost' }
        : { value: text };
    case 'passportNo':
      return /\d/.test(text) ? { value: text.replace(/\./g, '') } : { reason: 'unreadable' };
    case 'phone':
      return { value: text.replace(/ ?[/;,] ?[+\d][\d -]{8,}.*/, '').replace(/^62/, '+62') };
    default:
      return { value: tidyName(text) };
  }
}

export function readCell(field: OfficeField, cell: Cell, facts: ColumnFacts): Reading {
  if (cell === '') return field === 'name' ? { reason: 'missing' } : { value: null };
  const typed = asTyped(field, cell, facts);
  if (typed.reason) return typed;
  const { success, data } = officePilgrimForm.shape[field].safeParse(typed.value);
  return success ? { value: data ?? null } : { reason: 'unreadable' };
}
