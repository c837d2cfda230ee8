import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { crashes, onlyRow } from '@sesafar/database';
import { DAY_MS, HOUR_MS, withoutPersonalData } from '@sesafar/rules';
import type { Caller } from '../../http/handler';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';

const fromOneAddress: RateLimit = { name: 'crash-reports', times: 30, perMs: HOUR_MS };
/** Anyone may report, so this is what bounds the table. */
const newCrashes: RateLimit = { name: 'new-crashes', times: 500, perMs: DAY_MS };

export async function reportCrash(
  { db, log, settings, transact }: Services,
  { address }: Caller,
  sent: Parsed<'reportCrash'>,
): Promise<void> {
  // With the secret, the counter's hash cannot be traced back by trying every address.
  await countUse(db, fromOneAddress, settings.tokenSecret + address);
  const report = { ...sent, ...withoutPersonalData(sent) };
  const fingerprint = hash('sha256', JSON.stringify(report));
  await transact(async (tx) => {
    const { count } = onlyRow(
      await tx
        .insert(crashes)
        .values({ ...report, fingerprint, count: 1, firstAt: tx.now, lastAt: tx.now })
        .onConflictDoUpdate({ target: crashes.fingerprint, set: { count: sql`${crashes.count} + 1`, lastAt: tx.now } })
        .returning({ count: crashes.count }),
    );
    if (count > 1) return;
    await countUse(tx, newCrashes, 'all');
    log.warn({ crash: report }, 'The app crashed in a new way');
  });
}
