import { and, eq } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { walletTransactions as entries, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import type { Services } from '../../services';
import { readBalance, requireWallet } from './ledger';

export function readWalletHistory(
  db: Database,
  userId: string,
  { type, ...page }: Parsed<'listWalletTx'>,
): Promise<Answer<'listWalletTx'>> {
  const where = and(eq(entries.userId, userId), type && eq(entries.type, type));
  return selectPage(db.select().from(entries), { by: [entries.seq], where }, page);
}

export async function getWallet({ db }: Services, viewer: Viewer): Promise<Answer<'getWallet'>> {
  requireWallet(viewer);
  return { balanceIdr: await readBalance(db, viewer.id) };
}

export function listWalletTx(
  { db }: Services,
  viewer: Viewer,
  query: Parsed<'listWalletTx'>,
): Promise<Answer<'listWalletTx'>> {
  requireWallet(viewer);
  return readWalletHistory(db, viewer.id, query);
}
