import type { ColumnField, OfficeField } from '@sesafar/contract';
import { foldName, type CalendarDate } from '@sesafar/rules';
import type { Cell, Sheet } from './open-workbook';
import { readCell } from './read-cells';

const MAX_TITLE_ROWS = 30;
const LONGEST_HEADING = 120;

type Rule = [field: ColumnField | null, heading: RegExp] | [field: OfficeField, heading: RegExp, unsure: true];

/**
 * A heading takes the first rule that it matches, and an unsure one only if most of its cells agree. Where several
 * columns hold one field, a row gives the first that it has filled, in this order.
 */
const rules: Rule[] = [
  [null, /\b(visa|polis|asuransi|bpjs|mahram|ibu|mother|agent?|hotel|darurat|emergency|waris|suami|istri|kk|bank)\b/],
  [null, /\b(jenis identitas|status|diubah|changed|catatan|notes?|paket|travel|panggilan|suntik|meningitis)\b/],
  ['fatherName', /\b(ayah|bapak|fathers?)\b|^bin\b/],
  ['lastName', /\b(last|family|sur) ?name|nama (belakang|keluarga)/],
  ['name', /\bnam[ae]\b.*paspor|paspor.*\bnam[ae]\b/],
  ['birth', /^t ?t ?l$|(tempat|tmpt?|place) (dan |and )?(tanggal|tgl|date).*(lahir|lhr|birth)/],
  [
    'passportIssuePlace',
    /(place|city|office|tempat|kota|kantor).*(issu|erbit|eluar|paspor)|(issu\w*|paspor) (place|office|city|kota|tempat)|imigrasi|kanim|\bpoi\b/,
  ],
  ['passportIssuedOn', /issu|erbit|eluar(?!ga)|\bdoi\b|mulai berlaku|pembuatan/],
  ['passportExpiry', /\bexp|berlaku|habis|k[ae]dalu|\bvalid(ity)?\b|\b(ber)?akhir|\bdoe\b/],
  [
    'birthPlace',
    /(tempat|tmpt?|kota|place|city).*(lahir|lhr|birth)|(lahir\w*|birth) ?(place|city|tempat|kota)|\bpob\b/,
  ],
  ['birthDate', /lahir|lhr|birth|\bd ?o ?b\b|\bborn\b/],
  ['passportNo', /\b(no|nom[oe]r|number)\b.*paspor|paspor (no|nom[oe]r|number)\b/],
  ['passportNo', /paspor/, true],
  ['nik', /\bn ?i ?k\b|induk kependudukan|national id|\b(no|nom[oe]r) ktp/],
  ['nik', /ktp|identitas|\bid (card|number)/, true],
  ['gender', /kelamin|gender|\bsex\b|^(l ?p|p l|lk pr|j ?k|m f|f m)$/],
  ['gender', /title|sapaan|gelar|\bmrs?\b/, true],
  ['phone', /\b(hp|wa|whats ?app|mobile|handphone|ponsel)\b/],
  ['phone', /\bte?le?p|phone|\btel\b/],
  ['roomType', /(tipe|type|jenis).*(kamar|room)|room type/],
  ['roomType', /kamar|room/, true],
  ['name', /^(nam[ae]|nama (lengkap|j[ae]maah|peserta|depan)|(full|first|given) ?name)$/],
  ['name', /\bnam[ae]\b|^(j[ae]maah|peserta|pilgrim|passenger|traveller)s?$/],
];

function ruleFor(heading: string): number {
  const words = foldName(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/ ?pas+t?p+ort?/g, ' paspor')
    .trim();
  // "Nama sesuai KTP" is no NIK, and "Nama dan gelar" no title.
  const isName = /\bnam[ae]\b/.test(words);
  return rules.findIndex(([, pattern, unsure]) => !(unsure && isName) && pattern.test(words));
}

export interface Header {
  headings: string[];
  body: Sheet['rows'];
  /** How many different things it names. */
  fields: number;
}

const textOf = (cell: Cell = ''): string => String(cell).slice(0, LONGEST_HEADING);

/** A merged cell keeps its text in its first column only, so "Birth" is carried on over "Date" and "City". */
function joinRows(upper: Cell[], lower: Cell[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [above, below] = [textOf(upper[index]), textOf(lower[index])];
    group = below && (above || group);
    return below ? `${group} ${below}`.trim() : above;
  });
}

/** The row, or two rows, that name the most things about a pilgrim. */
export function findHeader({ rows }: Sheet): Header {
  const top = rows.slice(0, MAX_TITLE_ROWS);
  const filled = (cells: Cell[]): number => cells.filter(Boolean).length;
  const singles = top.map(({ cells }, index) => ({
    headings: cells.map(textOf),
    next: index + 1,
    width: filled(cells),
  }));
  const pairs = top.flatMap(({ cells }, index) => {
    const lower = rows[index + 1]?.cells;
    const isPair = lower && filled(cells) > 1 && !lower.some((cell) => /\d/.test(String(cell)));
    return isPair ? { headings: joinRows(cells, lower), next: index + 2, width: 0 } : [];
  });
  const [best] = [...singles, ...pairs]
    .map((header) => ({
      ...header,
      fields: new Set(header.headings.flatMap((heading) => rules[ruleFor(heading)]?.[0] ?? [])).size,
    }))
    .sort((one, other) => other.fields - one.fields || other.width - one.width);
  return { headings: best?.headings ?? [], fields: best?.fields ?? 0, body: rows.slice(best?.next) };
}

export interface SheetColumn {
  index: number;
  letter: string;
  heading: string;
  sample: string;
  field: ColumnField | null;
  /** Lower is read first. */
  rank: number;
}

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** The columns that hold anything. `assigned` is the user's own choice, as in "B:name,E:none". */
export function findColumns({ headings, body }: Header, today: CalendarDate, assigned = ''): SheetColumn[] {
  const chosen = new Map(assigned.split(',').map((pair) => pair.split(':') as [string, ColumnField | 'none']));
  const used = new Set<number>();
  const width = Math.max(...body.map(({ cells }) => cells.length), 0);
  return Array.from({ length: width }).flatMap((_, index): SheetColumn | [] => {
    const cells = body.flatMap((row) => row.cells[index] || []);
    if (cells.length === 0) return [];
    const column = { index, letter: letterOf(index), heading: headings[index] ?? '', sample: textOf(cells[0]) };
    const choice = chosen.get(column.letter);
    if (choice) return { ...column, field: choice === 'none' ? null : choice, rank: -1 };

    const rank = ruleFor(column.heading);
    const rule = used.has(rank) ? undefined : rules[rank];
    const misfits =
      rule?.length === 3 ? cells.filter((cell) => readCell(rule[0], cell, { today }).reason === 'unreadable') : [];
    const field = (misfits.length <= cells.length / 2 && rule?.[0]) || null;
    if (field) used.add(rank);
    return { ...column, field, rank };
  });
}
