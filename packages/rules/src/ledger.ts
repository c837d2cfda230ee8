/** Money enters and leaves through `gateway` and `bank`. `refunds` is what is owed back and not yet sent. */
export const ledgerAccounts = ['gateway', 'bank', 'wallet', 'order', 'refunds', 'partner', 'commission'] as const;
export type LedgerAccount = (typeof ledgerAccounts)[number];

/**
 * The first three are also the types of a wallet's transactions. A `share` is all that an ended order leaves its partner,
 * and the `commission` then leaves the partner's account. A later refund undoes its part of both.
 */
export const transferKinds = [
  'topup',
  'payment',
  'refund',
  'refund_sent',
  'share',
  'commission',
  'share_back',
  'commission_back',
  'payout',
] as const;
export type TransferKind = (typeof transferKinds)[number];

/** One movement of money. The ledger takes each kind once for each cause. */
export interface Transfer {
  kind: TransferKind;
  /** The id of the payment, the refund or the payout. For a commission, the order's. */
  causeId: string;
  from: LedgerAccount;
  to: LedgerAccount;
  amountIdr: number;
  /** Set where one side is an order's account, and on its commission. */
  orderId?: string;
  partnerId?: string;
  /** The order's money dates from before the ledger, so its partner is not owed it. */
  settledOutside?: boolean;
  /** A payment of an order that had taken one before. */
  laterPart?: boolean;
  /** Set where one side is a wallet. */
  userId?: string;
  /** The order's title, a top-up's channel or the bank's reference. */
  label?: string;
  gatewayRef?: string;
}
