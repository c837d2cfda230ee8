import { and, eq, gte, sql } from 'drizzle-orm';
import { Refusal } from '@sesafar/contract';
import { arg, args, newId, statement, wallets, walletTransactions, type Database } from '@sesafar/database';
import type { WalletTxType } from '@sesafar/rules';
import { markStale } from '../../realtime/rooms';
import type { Transaction } from '../../transaction';

interface Entry {
  userId: string;
  type: WalletTxType;
  amountIdr: number;
  label: string;
  orderId?: string | null;
  gatewayRef?: string;
}

const debit = statement((db) =>
  db
    .update(wallets)
    .set({ balanceIdr: sql`${wallets.balanceIdr} - ${arg('amountIdr')}` })
    .where(and(eq(wallets.userId, arg('userId')), gte(wallets.balanceIdr, arg('amountIdr'))))
    .returning({ balanceAfter: wallets.balanceIdr }),
);

const credit = statement((db) =>
  db
    .insert(wallets)
    .values({ userId: arg('userId'), balanceIdr: arg('amountIdr') })
    .onConflictDoUpdate({
      target: wallets.userId,
      set: { balanceIdr: sql`${wallets.balanceIdr} + excluded.balance_idr` },
    })
    .returning({ balanceAfter: wallets.balanceIdr }),
);

const append = statement((db) =>
  db
    .insert(walletTransactions)
    .values(args('id', 'userId', 'type', 'amountIdr', 'balanceAfter', 'orderId', 'gatewayRef', 'label', 'createdAt')),
);

export async function readBalance(db: Database, userId: string): Promise<number> {
  const [wallet] = await db.select().from(wallets).where(eq(wallets.userId, userId));
  return wallet?.balanceIdr ?? 0;
}

/** The only way in which a balance changes. A `payment` takes money out, and the other types put it in. */
export async function postToWallet(tx: Transaction, entry: Entry): Promise<void> {
  const [changed] = await (entry.type === 'payment' ? debit : credit)(tx, { ...entry });
  if (!changed)
    throw new Refusal('insufficient_balance', { shortIdr: entry.amountIdr - (await readBalance(tx, entry.userId)) });
  await append(tx, { orderId: null, gatewayRef: null, ...entry, ...changed, id: newId(), createdAt: tx.now });
  markStale(tx, [entry.userId], ['getWallet', 'listWalletTx']);
}

export function requireWallet(user: { walletEnabled: boolean }): void {
  if (!user.walletEnabled) throw new Refusal('wallet_disabled');
}
