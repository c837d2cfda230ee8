import { z } from 'zod';
import { asciiDigits } from '@sesafar/rules';
import { flag, instant, line, numeric, problem, rupiah } from './fields';
import { bankAccount, savedBankAccount } from './money';

/** An admin is warned of a bank account that was named within this many days. */
export const NEW_ACCOUNT_DAYS = 3;

/** To two decimals, as in 2.75 or "2,75 %". */
export const commissionPercent = z
  .union([z.number(), z.string().overwrite((typed) => asciiDigits(typed).replace(/[%٪]\s*$/, ''))])
  .pipe(
    numeric(
      z
        .number()
        .min(0)
        .max(100)
        .refine((percent) => Number(percent.toFixed(2)) === percent, problem('two_decimals')),
    ),
  );

/** All after commission. */
export const partnerBalance = z.object({
  /** What orders that have not ended hold. */
  heldIdr: z.number(),
  /** Below 0 after an advance, or a refund of what was already paid out. */
  payableIdr: z.number(),
  paidOutIdr: z.number(),
});

/** A partner as someone to be paid. */
export const payee = partnerBalance.extend({
  id: z.string(),
  companyName: z.string(),
  verified: z.boolean(),
  /** `isNew` within `NEW_ACCOUNT_DAYS` of being named. */
  bankAccount: savedBankAccount.extend({ changedAt: instant, isNew: z.boolean() }).nullable(),
  /** What an order placed now would carry. */
  commissionPercent: z.number(),
  /** It is this partner's own, and not the operator's usual one. */
  ownCommission: z.boolean(),
});
export type Payee = z.output<typeof payee>;

export const payeeDetail = payee.extend({
  /** What is payable, and what confirmed and running orders hold. */
  mostAdvanceIdr: z.number(),
});
export type PayeeDetail = z.output<typeof payeeDetail>;

export const partnerTransfer = z.object({
  amountIdr: rupiah(1, Number.MAX_SAFE_INTEGER),
  transferRef: line(100),
  advance: flag.default(false),
  /** The account that the admin saw. If the partner has named another since, nothing is recorded. */
  seenAccount: bankAccount.optional(),
});

export const partnerPayout = z.object({
  id: z.string(),
  partnerId: z.string(),
  amountIdr: z.number(),
  transferRef: z.string(),
  advance: z.boolean(),
  bankAccount: savedBankAccount.nullable(),
  at: instant,
});
export type PartnerPayout = z.output<typeof partnerPayout>;

const earnings = z.object({
  paidIdr: z.number(),
  refundedIdr: z.number(),
  commissionIdr: z.number(),
  netIdr: z.number(),
});

/** What became payable between the payout before and this one, or since the last. */
export const settlement = earnings.extend({
  payout: partnerPayout.nullable(),
  orders: z.number(),
  broughtForwardIdr: z.number(),
  carriedForwardIdr: z.number(),
});
export type Settlement = z.output<typeof settlement>;

/** One that ended earlier and was refunded since has paid nothing here, and its commission is below 0. */
export const settledOrder = earnings.extend({
  id: z.string(),
  code: z.string(),
  title: z.string(),
  startDate: z.string(),
});
export type SettledOrder = z.output<typeof settledOrder>;
