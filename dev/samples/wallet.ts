import type { Channel } from '../tools/gateway/charges';
import { payInSandbox } from '../tools/gateway/pay';
import type { Story } from './world';

/** The payments and the refund in her history come from her orders. */
export const wallet: Story = ({ at, logins: { admin, pilgrim } }) => {
  async function topUp(amountIdr: number, channel: Channel): Promise<void> {
    await payInSandbox((await pilgrim.topUpWallet({ amountIdr })).paymentUrl, 'success', channel);
  }
  at(-30, () => admin.updateUser({ id: pilgrim.id, walletEnabled: true }));
  at(-21, () => topUp(5_000_000, 'bank_transfer'));
  at(-4, () => topUp(1_500_000, 'qris'));
};
