import { getTableColumns, sql } from 'drizzle-orm';
import { givenRows, ledger, newId, writer, type Write } from '@sesafar/database';
import type { Transfer } from '@sesafar/rules';
import { markStale } from '../../realtime/rooms';
import { saveWithCommit, type Transaction } from '../../transaction';

type Entry = Omit<typeof ledger.$inferInsert, 'balanceAfter'> & {
  /** What it adds to its wallet, and what the transfers after it in this statement do. */
  addsIdr: number;
  laterIdr: number;
};

const entryColumns = { ...getTableColumns(ledger), addsIdr: ledger.amountIdr, laterIdr: ledger.amountIdr };

const addEntries = writer<Entry>(
  (entries) => sql`
    entries as (select * from ${givenRows(entries, entryColumns)}),
    balances as (
      update wallets set balance_idr = balance_idr + (select sum("addsIdr") from entries where "userId" = user_id)
      where user_id = any(array(select "userId" from entries)) returning *
    ), posted as (
      insert into ledger (id, kind, cause_id, at, from_account, to_account, amount_idr, order_id, partner_id,
        settled_outside, later_part, user_id, label, gateway_ref, balance_after)
      -- A transaction that read the clock before its month closed goes in the next one.
      select id, kind, "causeId", greatest(at, (select open_from from books)), "fromAccount", "toAccount", "amountIdr",
        "orderId", "partnerId", "settledOutside", "laterPart" is true, "userId", label, "gatewayRef",
        (select balance_idr from balances where user_id = "userId") - "laterIdr"
      -- The wallets are locked first, so that each entry's seq is drawn in the order of its wallet's balances.
      from entries where (select count(*) from balances) >= 0
    )`,
);

function addedToWallet(transfers: Transfer[], userId: string | undefined): number {
  const its = transfers.filter((transfer) => transfer.userId === userId);
  return its.reduce((sum, { to, amountIdr }) => sum + (to === 'wallet' ? amountIdr : -amountIdr), 0);
}

/** The only way in which money is recorded or a wallet's balance changes. PostgreSQL refuses an overdraft. */
export function transfersWrite(tx: Transaction, transfers: Transfer[]): Write {
  markStale(
    tx,
    transfers.flatMap(({ userId }) => userId ?? []),
    'wallet',
  );
  return addEntries(
    transfers.map(({ from, to, label = '', settledOutside = false, ...transfer }, index) => ({
      id: newId(),
      ...transfer,
      at: tx.now,
      fromAccount: from,
      toAccount: to,
      label,
      settledOutside,
      addsIdr: addedToWallet(transfers.slice(index, index + 1), transfer.userId),
      laterIdr: addedToWallet(transfers.slice(index + 1), transfer.userId),
    })),
  );
}

export function postTransfers(tx: Transaction, ...transfers: Transfer[]): void {
  saveWithCommit(tx, transfersWrite(tx, transfers));
}
