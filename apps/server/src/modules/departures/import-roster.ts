import { officeFields, Refusal, stopsImport, type ImportReport, type ImportRow, type Parsed } from '@sesafar/contract';
import { dayInRiyadh, HOUR_MS, MAX_SHEET_BYTES, seatsLeft } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { importProblem } from '../../sheets/reading/import-problem';
import type { ReadRow } from '../../sheets/reading/read-people';
import { changePeople, lockRoster, type Change } from './change-roster';
import { findDeparture } from './departure';
import { matchPeople } from './match-people';
import { seatOfficePilgrims } from './office-pilgrims';
import { readRoster, type Person } from './read-roster';

// Each choice in a preview reads the file again.
const IMPORTS: RateLimit = { name: 'roster_imports', times: 600, perMs: HOUR_MS };

/** A file fills in an office pilgrim's blanks, and overwrites nothing. */
function completion(listed: Person | undefined, row: ReadRow): Change | undefined {
  if (!listed || listed.order || officeFields.every((field) => listed[field] ?? !row[field])) return undefined;
  // The room type is never blank, and a new one might not fit the room that they have.
  const fields = officeFields.filter((field) => field !== 'roomType');
  return [listed, Object.fromEntries(fields.map((field) => [field, listed[field] ?? row[field]]))];
}

function compare(read: ReadRow[], people: Person[]): { rows: ImportRow[]; completions: Change[] } {
  const matches = matchPeople(read, people);
  const completions: Change[] = [];
  const rows = read.map((row, index): ImportRow => {
    const { listed, repeated, taken } = matches[index] ?? {};
    if (taken)
      return {
        ...row,
        outcome: 'new',
        problems: [...row.problems, importProblem(taken, 'number_taken', row[taken] ?? '')],
      };
    const filled = completion(listed, row);
    if (filled) completions.push(filled);
    if (listed) return { ...row, outcome: filled ? 'completes' : 'listed' };
    return { ...row, outcome: repeated ? 'repeated' : 'new' };
  });
  return { rows, completions };
}

export async function importRoster(
  { db, clock, transact, workshop }: Services,
  partner: Viewer,
  { id, file, preview, ...choices }: Parsed<'importRoster'>,
): Promise<ImportReport> {
  const departure = await findDeparture(db, partner, id);
  if (file.size > MAX_SHEET_BYTES) throw new Refusal('file_too_large', undefined, 'The file is over 5 MB');
  await countUse(db, IMPORTS, partner.id);
  const reading = await workshop.readRosterFile({ path: file.path, today: dayInRiyadh(clock.now()), ...choices });
  const untouched = { ...reading, added: 0, completed: 0, seatsLeft: seatsLeft(departure.slot) };
  if (preview) return { ...untouched, rows: compare(reading.rows, await readRoster(db, departure)).rows };

  return transact(async (tx) => {
    const roster = await lockRoster(tx, partner, id);
    const { rows, completions } = compare(reading.rows, roster.people);
    if (rows.some(({ problems }) => problems.some(stopsImport))) return { ...untouched, rows };
    const seated = await seatOfficePilgrims(
      tx,
      roster,
      rows.filter(({ outcome }) => outcome === 'new'),
    );
    await changePeople(tx, roster, completions);
    return { ...untouched, rows, added: seated.length, completed: completions.length };
  });
}
