import { z } from 'zod';
import {
  bareCode,
  paymentLinkStates,
  paymentMethods,
  paymentStates,
  refundReasons,
  refundStates,
  walletTxTypes,
} from '@sesafar/rules';
import { instant, problem, properName } from './fields';

export const bankAccount = z.object({
  bankName: properName(60),
  accountNo: z
    .string()
    .max(60)
    .overwrite((typed) => bareCode(typed).replace(/\./g, ''))
    .refine((digits) => /^\d{5,34}$/.test(digits), problem('account_no')),
  accountName: properName(100),
});

export const savedBankAccount = z.object({ bankName: z.string(), accountNo: z.string(), accountName: z.string() });
export type BankAccount = z.output<typeof savedBankAccount>;

export const payment = z.object({
  id: z.string(),
  payerId: z.string(),
  /** On an order's payments. */
  payerName: z.string().optional(),
  /** The payment link by which it was made. */
  linkId: z.string().nullish(),
  method: z.enum(paymentMethods),
  /** How the payer paid at the gateway: `card`, `bank_transfer`, `qris` or another of the provider's words. */
  channel: z.string().nullable(),
  state: z.enum(paymentStates),
  amountIdr: z.number(),
  receivedIdr: z.number(),
  /** Whether it paid for what it was meant to. Money that did not is owed back. */
  applied: z.boolean(),
  createdAt: instant,
  settledAt: instant.nullable(),
});
export type Payment = z.output<typeof payment>;

export const refund = z.object({
  id: z.string(),
  paymentId: z.string(),
  orderId: z.string().nullable(),
  payerId: z.string(),
  method: z.enum(paymentMethods),
  amountIdr: z.number(),
  reason: z.enum(refundReasons),
  state: z.enum(refundStates),
  /** Shown to the payer and to admins only. */
  bankAccount: savedBankAccount.nullable(),
  transferRef: z.string().nullable(),
  createdAt: instant,
  sentAt: instant.nullable(),
});
export type Refund = z.output<typeof refund>;

/** As its sender sees it. */
export const paymentLink = z.object({
  id: z.string(),
  url: z.string(),
  amountIdr: z.number(),
  state: z.enum(paymentLinkStates),
  expiresAt: instant,
});
export type PaymentLink = z.output<typeof paymentLink>;

/** All that its holder learns. */
export const heldLink = paymentLink.omit({ url: true }).extend({
  title: z.string(),
  partnerName: z.string(),
  pilgrimFirstName: z.string(),
  /** The holder's own latest attempt. */
  payment: payment.nullable(),
});
export type HeldLink = z.output<typeof heldLink>;

/** What a payer still knows of an order once they can no longer open it. */
export const receipt = z.object({
  /** The payment's. */
  id: z.string(),
  orderId: z.string(),
  /** Empty for one who paid by link. */
  code: z.string(),
  title: z.string(),
  amountIdr: z.number(),
});
export type Receipt = z.output<typeof receipt>;

export const walletTx = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(walletTxTypes),
  amountIdr: z.number(),
  balanceAfter: z.number(),
  orderId: z.string().nullable(),
  gatewayRef: z.string().nullable(),
  /** The order's title, a top-up's channel or a payout's transfer reference. */
  label: z.string(),
  createdAt: instant,
});
export type WalletTx = z.output<typeof walletTx>;

/** Where the gateway's page sends the payer afterwards: the browser app's address or the phone app's scheme. */
export const returnTo = z.enum(['browser', 'app']).default('browser');
export type ReturnTo = z.output<typeof returnTo>;
