import type { Handlers } from '../../http/handler';
import { permit } from '../../http/records';
import { readPayment } from './attempts';
import { listReceipts } from './receipts';
import { listRefunds, setRefundAccount } from './refunds';
import { listTopUps, resumeTopUp, topUpWallet } from './top-up';

export const paymentsHandlers = {
  async getPayment(services, viewer, { id }) {
    const payment = await readPayment(services, id);
    permit(payment.payerId === viewer.id);
    return payment;
  },
  topUpWallet,
  listTopUps,
  resumeTopUp,
  listReceipts,
  listRefunds,
  setRefundAccount,
} satisfies Partial<Handlers>;
