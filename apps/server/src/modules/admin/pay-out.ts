import { and, eq, sql } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { auditEntries, ledger, newId } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { noteOf, recordAct } from '../audit/record-act';
import { postTransfers } from '../ledger/transfers';
import { readBalance } from '../ledger/wallets';
import { notify } from '../notifications/notify';
import { lockUser } from '../people/users';
import { readAccount } from './accounts';

export async function payOutWallet(
  { db, transactOnce }: Services,
  admin: Viewer,
  { id, ...transfer }: Parsed<'payOutWallet'>,
): Promise<Answer<'payOutWallet'>> {
  const { amountIdr, transferRef, bankName, accountNo, accountName } = transfer;
  await transactOnce(async (tx) => {
    const { walletEnabled } = await lockUser(tx, id);
    // Two admins send two keys, so only the bank's reference shows that they mean one transfer.
    const sameReference = sql`lower(${ledger.label}) = lower(${transferRef})`;
    const [recorded] = await tx
      .select()
      .from(ledger)
      .where(and(eq(ledger.userId, id), eq(ledger.toAccount, 'bank'), sameReference));
    const note = noteOf(bankName, accountNo, accountName, transferRef);
    // Only the audit trail says where a wallet's payout went.
    const sameAccount = and(eq(auditEntries.aboutId, id), sql`lower(${auditEntries.note}) = lower(${note})`);
    if (recorded?.amountIdr === amountIdr && (await tx.$count(auditEntries, sameAccount))) return;
    if (recorded) throw new Refusal('reference_used');

    const shortIdr = amountIdr - (await readBalance(tx, id));
    if (shortIdr > 0) throw new Refusal('insufficient_balance', { shortIdr });
    postTransfers(tx, {
      kind: 'payment',
      causeId: newId(),
      from: 'wallet',
      to: 'bank',
      amountIdr,
      userId: id,
      label: transferRef,
    });
    notify(tx, {
      userIds: [id],
      target: walletEnabled ? '/wallet' : '/dashboard',
      urgent: true,
      text: ({ admin }) => admin.paidOut(transfer),
    });
    await recordAct(tx, admin, 'payOutWallet', { subjectId: id, aboutId: id, amountIdr, note });
  });
  return readAccount(db, id);
}
