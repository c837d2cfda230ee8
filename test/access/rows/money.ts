import { randomUUID } from 'node:crypto';
import { bankAccount } from '../../support/admin-cases';
import { admin, bookers, idOf, row, users } from '../row';

export const moneyRows = [
  row('getWallet', bookers),
  row('listWalletTx', bookers),
  row('topUpWallet', bookers, () => ({ amountIdr: 50_000 })),
  row('gatewayCallback', [], () => ({ payload: '{}', headers: {} }), { of: 'unsigned', others: '401' }),
  row('getPayment', ['owner'], (s) => ({ id: s.refund.paymentId })),
  row('listReceipts', users),
  row('listRefunds', [...users, 'suspended']),
  row('setRefundAccount', ['owner'], (s) => ({ id: s.refund.id, ...bankAccount })),
  row('listOwedRefunds', admin),
  row('getOwedRefund', admin, (s) => idOf(s.refund)),
  row('takeOverRefund', admin, async (s) => ({
    ...(await idOf(s.fresh.refund())),
    bankAccount: { ...bankAccount, bankName: 'BRI' },
  })),
  row('recordRefundTransfer', admin, async (s) => ({ ...(await idOf(s.fresh.refund())), transferRef: randomUUID() })),
  row('listAccountWalletTx', admin, (s) => idOf(s.owner)),
  row('payOutWallet', admin, (s) => ({ id: s.owner.id, ...bankAccount, amountIdr: 1000, transferRef: randomUUID() })),
];
