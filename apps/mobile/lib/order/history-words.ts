import type { HistoryEntry, Order } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { formatDate, formatDateRange, formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { actorName } from './timeline-steps';

const t = i18n.getFixedT(null, 'tracker');

const range = (dates: HistoryEntry['from']): string | undefined =>
  dates && formatDateRange(dates.startDate, dates.endDate);

/** "Slamet Riyadi withdrew", and under it who did that, when, and at what cost. */
export function describeHistory(order: Order, entry: HistoryEntry): { title: string; subtitle: string } {
  const { kind, by, names, amountIdr = 0, feeIdr = 0, matter = 'balance', dueDate } = entry;
  const values = {
    names: names.join(', ') || t('history.someone'),
    amount: formatRupiah(amountIdr),
    date: dueDate && formatDate(dueDate),
    from: range(entry.from),
    to: range(entry.to),
  };
  const aboutSome = kind === 'request_cancel' && names.length > 0;
  const plainKey = kind === 'remind_due' || kind === 'extend' ? (`${kind}.${matter}` as const) : kind;
  return {
    title: t(`history.kinds.${aboutSome ? 'request_withdrawal' : plainKey}`, values),
    subtitle: dotted(
      feeIdr > 0 && t('history.fee', { amount: formatRupiah(feeIdr) }),
      kind === 'withdraw' && amountIdr > 0 && t('history.refund', values),
      by !== 'system' && t('timeline.by', { actor: actorName(order, entry) }),
      formatMoment(entry.at),
    ),
  };
}
