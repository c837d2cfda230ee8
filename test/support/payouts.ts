import type { Account } from '../../dev/accounts';

export const companyAccount = { bankName: 'Bank Muamalat', accountNo: '3010045678', accountName: 'PT Cahaya Zaitun' };

/** Takes a confirmed order to its end. */
export async function finish(admin: Account, { id }: { id: string }) {
  await admin.startOrder({ id });
  return admin.completeOrder({ id });
}
