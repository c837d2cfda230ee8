import { Refusal, savedBankAccount, type Parsed } from '@sesafar/contract';
import { payouts } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import { noteOf, recordAct } from '../audit/record-act';
import { postTransfers } from '../ledger/transfers';
import { notify } from '../notifications/notify';
import { readPayee } from './payees';
import { readPayout } from './settlements';
import { lockPayee, PAYOUTS_PAGE, sameAccount } from './terms';

export async function recordPayout(
  { db, transactOnce }: Services,
  admin: Viewer,
  { id: partnerId, amountIdr, transferRef, advance, seenAccount }: Parsed<'recordPayout'>,
): Promise<Answer<'recordPayout'>> {
  const { id } = await transactOnce(async (tx) => {
    // Locked in a statement of its own, so that the balance counts a payout that committed while this one waited.
    await lockPayee(tx, partnerId);
    const {
      userId,
      companyName,
      payableIdr,
      mostAdvanceIdr,
      bankAccount: named,
    } = await readPayee(tx, partnerId, tx.now);
    const mostIdr = Math.max(0, advance ? mostAdvanceIdr : payableIdr);
    if (amountIdr > mostIdr) throw new Refusal('payout_too_large', { mostIdr });
    if (seenAccount && named && !sameAccount(seenAccount, named)) throw new Refusal('bank_account_changed');

    const bankAccount = named ? savedBankAccount.parse(named) : seenAccount;
    // Two admins send two keys, so only the bank's reference shows that they mean one transfer.
    const [payout] = await tx
      .insert(payouts)
      .values({ partnerId, transferRef, bankAccount, advance: amountIdr > payableIdr })
      .onConflictDoNothing()
      .returning();
    if (!payout) throw new Refusal('reference_used');

    postTransfers(tx, {
      kind: 'payout',
      causeId: payout.id,
      from: 'partner',
      to: 'bank',
      amountIdr,
      partnerId,
      label: transferRef,
    });
    notify(tx, {
      userIds: [userId],
      target: `${PAYOUTS_PAGE}?payout=${payout.id}`,
      urgent: true,
      text: ({ finance }) => finance.paid({ ...payout, amountIdr }),
    });
    markStale(tx, [userId], 'payouts');
    const note = noteOf(...Object.values(bankAccount ?? {}), transferRef);
    await recordAct(tx, admin, 'recordPayout', {
      subjectId: partnerId,
      aboutId: userId,
      holderName: companyName,
      amountIdr,
      note,
    });
    return payout;
  });
  return readPayout(db, partnerId, id);
}
