import { getTableColumns, getTableName } from 'drizzle-orm';
import { HOUR_MS } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { targetsOf } from '../family/links';
import { personalData } from './personal-data';

// One download reads a part of nearly every table.
const DOWNLOADS: RateLimit = { name: 'data_downloads', times: 5, perMs: HOUR_MS };

export async function downloadMyData({ db, clock }: Services, viewer: Viewer): Promise<Download> {
  await countUse(db, DOWNLOADS, viewer.id);
  const subject = { ...viewer, targets: targetsOf(viewer) };
  const records: Record<string, unknown[]> = {};
  for (const { table, rows, withheld = [] } of personalData.toReversed()) {
    if (withheld === 'all') continue;
    const shown = Object.entries(getTableColumns(table)).filter(([, column]) => !withheld.includes(column));
    const found = await db.select(Object.fromEntries(shown)).from(table).where(rows(subject));
    records[getTableName(table)] = (records[getTableName(table)] ?? []).concat(found);
  }
  const body = Buffer.from(JSON.stringify({ madeAt: clock.now(), ...records }, null, 2));
  return { mediaType: 'application/json', fileName: 'sesafar-data.json', body };
}
