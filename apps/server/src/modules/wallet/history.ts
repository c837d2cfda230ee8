import { and, desc, eq, lt } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { walletTransactions as entries, type Database } from '@sesafar/database';
import type { Answer } from '../../http/handler';
import { readNumberCursor, toPage } from '../../http/paging';

export async function readWalletHistory(
  db: Database,
  userId: string,
  { cursor, limit, type }: Parsed<'listWalletTx'>,
): Promise<Answer<'listWalletTx'>> {
  const before = readNumberCursor(cursor);
  const rows = await db
    .select()
    .from(entries)
    .where(
      and(eq(entries.userId, userId), type && eq(entries.type, type), before ? lt(entries.seq, before) : undefined),
    )
    .orderBy(desc(entries.seq))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.seq);
}
