import { randomUUID } from 'node:crypto';
import { monthOf } from '@sesafar/rules';
import { companyAccount } from '../../support/payouts';
import type { Caller } from '../cast';
import { admin, notStaff, partners, row } from '../row';
import type { Scene } from '../scene';

const treasurers: Caller[] = ['partner', 'admin'];
const thePartner = (s: Scene) => ({ id: s.partner.partnerId });

export const payoutRows = [
  row('setBankAccount', partners, () => companyAccount, notStaff),
  row('getPartnerBalance', partners, undefined, notStaff),
  row('getPayee', treasurers, thePartner, notStaff),
  row('listPayouts', treasurers, thePartner, notStaff),
  row('getSettlement', treasurers, thePartner, notStaff),
  row('listSettledOrders', treasurers, thePartner, notStaff),
  row('listPayees', admin),
  row('recordPayout', admin, async (s) => ({
    ...thePartner(s),
    seenAccount: await s.partner.setBankAccount(companyAccount),
    amountIdr: 1,
    advance: true,
    transferRef: randomUUID(),
  })),
  row('setPartnerCommission', admin, (s) => ({ ...thePartner(s), commissionPercent: 2.5 })),
  row('getMonthBooks', admin),
  row('exportLedger', admin, (s) => ({ month: monthOf(s.given.inDays(0)) })),
];
