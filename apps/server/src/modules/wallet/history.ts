import { and, eq } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { walletTransactions as entries, type Database } from '@sesafar/database';
import type { Answer } from '../../http/handler';
import { selectPage } from '../../http/paging';

export function readWalletHistory(
  db: Database,
  userId: string,
  { type, ...page }: Parsed<'listWalletTx'>,
): Promise<Answer<'listWalletTx'>> {
  const where = and(eq(entries.userId, userId), type && eq(entries.type, type));
  return selectPage(db.select().from(entries), { by: [entries.seq], where }, page);
}
