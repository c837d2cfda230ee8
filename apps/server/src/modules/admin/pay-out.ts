import { and, eq, isNull, sql } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { walletTransactions as entries } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { lockUser } from '../people/users';
import { postToWallet } from '../wallet/ledger';
import { readAccount } from './accounts';

export async function payOutWallet(
  { db, transactOnce }: Services,
  _admin: Viewer,
  { id, ...transfer }: Parsed<'payOutWallet'>,
): Promise<Answer<'payOutWallet'>> {
  const { amountIdr, transferRef } = transfer;
  await transactOnce(async (tx) => {
    const { walletEnabled } = await lockUser(tx, id);
    // Two admins send two keys, so only the bank's reference shows that they mean one transfer.
    const sameReference = sql`lower(${entries.label}) = lower(${transferRef})`;
    const [recorded] = await tx
      .select()
      .from(entries)
      .where(and(eq(entries.userId, id), eq(entries.type, 'payment'), isNull(entries.orderId), sameReference));
    if (recorded?.amountIdr === amountIdr) return undefined;
    if (recorded) throw new Refusal('reference_used');

    await postToWallet(tx, { userId: id, type: 'payment', amountIdr, label: transferRef });
    await notify(tx, {
      userIds: [id],
      target: walletEnabled ? '/wallet' : '/dashboard',
      urgent: true,
      text: ({ admin }) => admin.paidOut(transfer),
    });
    return { userId: id };
  });
  return readAccount(db, id);
}
