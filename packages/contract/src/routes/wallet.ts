import { z } from 'zod';
import { MAX_TOPUP_IDR, MIN_TOPUP_IDR, walletTxTypes } from '@sesafar/rules';
import { pageOf, pageQuery, rupiah } from '../fields';
import { returnTo, walletTx } from '../money';
import type { RouteTable } from '../route';

const appPath = z
  .string()
  .max(300)
  .regex(/^\/[a-z][\w/-]*(\?[\w=&-]*)?$/);

export const walletRoutes = {
  getWallet: {
    method: 'GET',
    path: '/wallet',
    summary: 'The balance of an enabled wallet',
    access: 'booker',
    reads: ['wallet'],
    output: z.object({ balanceIdr: z.number() }),
  },
  listWalletTx: {
    method: 'GET',
    path: '/wallet/tx',
    summary: 'Wallet transactions, newest first',
    access: 'booker',
    reads: ['wallet'],
    input: pageQuery.extend({ type: z.enum(walletTxTypes).optional() }),
    output: pageOf(walletTx),
  },
  topUpWallet: {
    method: 'POST',
    path: '/wallet/topups',
    summary: "Opens the gateway's page for a top-up, which returns to `returnPath` with `payment=<paymentId>`",
    access: 'booker',
    changes: ['payments'],
    input: z.object({
      amountIdr: rupiah(MIN_TOPUP_IDR, MAX_TOPUP_IDR),
      returnTo,
      returnPath: appPath.default('/wallet'),
    }),
    output: z.object({ paymentId: z.string(), paymentUrl: z.string() }),
    creates: true,
  },
} as const satisfies RouteTable;
