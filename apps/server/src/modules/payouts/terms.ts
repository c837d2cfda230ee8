import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { savedBankAccount, type BankAccount, type Parsed } from '@sesafar/contract';
import { partnerBankAccounts, partners } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { found } from '../../http/records';
import { markStale, markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { recordAct } from '../audit/record-act';
import { basisPointsOf } from '../catalog/operator-settings';
import { alertOwner } from '../notifications/alert';
import { notify } from '../notifications/notify';
import { ownedCompanyOf } from '../people/company-accounts';
import { readPayee } from './payees';

export const PAYOUTS_PAGE = '/partner/sales/payouts';

/** Makes a partner's payouts, and changes to how it is paid, take turns. A checkout does not wait for this lock. */
export async function lockPayee(tx: Transaction, id: string): Promise<typeof partners.$inferSelect> {
  return found(await tx.select().from(partners).where(eq(partners.id, id)).for('no key update'));
}

export const sameAccount = (one: BankAccount, other: BankAccount): boolean =>
  isDeepStrictEqual(savedBankAccount.parse(one), savedBankAccount.parse(other));

export function setBankAccount(
  { transact, settings }: Services,
  owner: Viewer,
  account: BankAccount,
): Promise<BankAccount> {
  const partnerId = ownedCompanyOf(owner);
  return transact(async (tx) => {
    const { companyName } = await lockPayee(tx, partnerId);
    const [before] = await tx.select().from(partnerBankAccounts).where(eq(partnerBankAccounts.partnerId, partnerId));
    if (before && sameAccount(before, account)) return account;
    const named = { ...account, partnerId, changedAt: tx.now };
    await tx
      .insert(partnerBankAccounts)
      .values(named)
      .onConflictDoUpdate({ target: partnerBankAccounts.partnerId, set: named });
    await alertOwner(tx, settings, owner, (alerts) => alerts.payoutAccount(companyName, account));
    markStaleForAdmins(tx, 'payouts');
    return account;
  });
}

export function setPartnerCommission(
  { transact }: Services,
  admin: Viewer,
  { id, commissionPercent: wanted }: Parsed<'setPartnerCommission'>,
): Promise<Answer<'setPartnerCommission'>> {
  const commissionBp = wanted === null ? null : basisPointsOf(wanted);
  return transact(async (tx) => {
    const before = await lockPayee(tx, id);
    await tx.update(partners).set({ commissionBp }).where(eq(partners.id, id));
    const payee = await readPayee(tx, id, tx.now);
    if (before.commissionBp === commissionBp) return payee;

    const { userId, companyName, commissionPercent } = payee;
    await recordAct(tx, admin, 'setPartnerCommission', {
      subjectId: id,
      aboutId: userId,
      holderName: companyName,
      commissionPercent,
    });
    if (payee.verified)
      notify(tx, {
        userIds: [userId],
        target: PAYOUTS_PAGE,
        text: ({ finance }) => finance.commissionSet(commissionPercent),
      });
    markStale(tx, [userId], 'payouts');
    return payee;
  });
}
