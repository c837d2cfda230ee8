import type { Order, Payment, User } from '@sesafar/contract';
import { dayInRiyadh, daysBetween, feePercentOn, isCommitted } from '@sesafar/rules';
import { i18n } from '@/lib/i18n';
import { freeCancelEnd } from './leaving';
import { describeMethod } from './order-money';

const t = i18n.getFixedT(null, 'moves', 'quote');

/** Why the fee is what it is. An admin sets their own, which needs no reason. */
export function describeFee(order: Order, units: number, feeIdr: number, nowMs: number): string {
  const { status, relation, cancelFees, startDate, priceIdr } = order;
  if (!isCommitted(status) || relation === 'admin') return t('fee');
  if (freeCancelEnd(order, nowMs)) return t('feeMoved');
  const today = dayInRiyadh(new Date(nowMs));
  const [percent, count] = [feePercentOn(cancelFees, startDate, today), daysBetween(today, startDate)];
  if (feeIdr < Math.floor((priceIdr * units * percent) / 100)) return t('feeCapped', { percent });
  return count > 0 ? t('feeToday', { count, percent }) : t('feeStarted', { percent });
}

/** Where a refund will go, for as long as all of the order's money came one way. */
export function describeRefundWay({ payments }: Order, user: User | null): string {
  function wayBack(payment: Payment): string {
    if (payment.payerId !== user?.id) return payment.payerName || t('payer');
    if (payment.method === 'wallet') return t(user.walletEnabled ? 'yourWallet' : 'closedWallet');
    return payment.channel === 'bank_transfer' ? t('yourAccount') : describeMethod(payment);
  }
  const [way = t('payer'), other] = new Set(payments.filter(({ applied }) => applied).map(wayBack));
  return other ? t('payers') : way;
}
