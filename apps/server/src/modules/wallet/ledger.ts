import { eq, sql, type SQL } from 'drizzle-orm';
import { Refusal } from '@sesafar/contract';
import { arg, newId, sqlStatement, wallets, type Database } from '@sesafar/database';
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

/** Makes a change to a balance and, if it took effect, its entry. */
const posting = (change: SQL) =>
  sqlStatement<{ id: string }>(sql`
    with changed as (${change} returning balance_idr)
    insert into wallet_transactions (id, user_id, type, amount_idr, balance_after, order_id, gateway_ref, label, created_at)
    select ${arg('id')}, ${arg('userId')}, ${arg('type')}, ${arg('amountIdr')}, balance_idr,
      ${arg('orderId')}, ${arg('gatewayRef')}, ${arg('label')}, ${arg('now')}
    from changed returning id`);

const debit = posting(sql`
  update wallets set balance_idr = balance_idr - ${arg('amountIdr')}
  where user_id = ${arg('userId')} and balance_idr >= ${arg('amountIdr')}`);

const credit = posting(sql`
  insert into wallets (user_id, balance_idr) values (${arg('userId')}, ${arg('amountIdr')})
  on conflict (user_id) do update set balance_idr = wallets.balance_idr + excluded.balance_idr`);

export async function readBalance(db: Database, userId: string): Promise<number> {
  const [wallet] = await db.select().from(wallets).where(eq(wallets.userId, userId));
  return wallet?.balanceIdr ?? 0;
}

/** The only way in which a balance changes. A `payment` takes money out, and the other types put it in. */
export async function postToWallet(tx: Transaction, entry: Entry): Promise<void> {
  const row = { orderId: null, gatewayRef: null, ...entry, id: newId(), now: tx.now };
  const [posted] = await (entry.type === 'payment' ? debit : credit)(tx, row);
  if (!posted)
    throw new Refusal('insufficient_balance', { shortIdr: entry.amountIdr - (await readBalance(tx, entry.userId)) });
  markStale(tx, [entry.userId], ['getWallet', 'listWalletTx']);
}

export function requireWallet(user: { walletEnabled: boolean }): void {
  if (!user.walletEnabled) throw new Refusal('wallet_disabled');
}
