import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { ledger, wallets, type Database } from '@sesafar/database';
import type { PaymentRecord, WalletTxType } from '@sesafar/rules';
import type { Answer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import type { Transaction } from '../../transaction';
import { postTransfers } from './transfers';

export const balanceOf = (userId: string | SQL): SQL<number> =>
  sql`coalesce((select balance_idr from ${wallets} where user_id = ${userId}), 0)`.mapWith(Number);

export async function readBalance(db: Database, userId: string): Promise<number> {
  const [wallet] = await db.select().from(wallets).where(eq(wallets.userId, userId));
  return wallet?.balanceIdr ?? 0;
}

/** The first one opens the wallet's account. */
export async function postTopUp(
  tx: Transaction,
  { id, payerId: userId, receivedIdr, channel }: Pick<PaymentRecord, 'id' | 'payerId' | 'receivedIdr' | 'channel'>,
): Promise<void> {
  await tx.insert(wallets).values({ userId, balanceIdr: 0 }).onConflictDoNothing();
  const told = { userId, label: channel ?? '', gatewayRef: id };
  postTransfers(tx, { kind: 'topup', causeId: id, from: 'gateway', to: 'wallet', amountIdr: receivedIdr, ...told });
}

export function readWalletHistory(
  db: Database,
  userId: string,
  { type, ...page }: Parsed<'listWalletTx'>,
): Promise<Answer<'listWalletTx'>> {
  const history = db
    .select({
      ...getTableColumns(ledger),
      userId: sql<string>`user_id`,
      type: sql<WalletTxType>`kind`,
      balanceAfter: sql`balance_after`.mapWith(Number),
      createdAt: ledger.at,
    })
    .from(ledger);
  const where = and(eq(ledger.userId, userId), type && eq(ledger.kind, type));
  return selectPage(history, { by: [ledger.seq], where }, page);
}
