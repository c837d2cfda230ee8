import type { Offering, SaleTerms } from '@sesafar/contract';
import {
  type CalendarDate,
  depositOffer,
  documentsAtCheckout,
  type DocumentType,
  type FeePeriod,
  feePeriods,
  type FeeTier,
  formatRupiah,
} from '@sesafar/rules';
import { formatDate, formatDay, formatDayRange } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

export type StatedTerms = Omit<SaleTerms, 'roomUpgrades' | 'daily'> & Pick<Offering, 'unit' | 'priceIdr'>;

/** With a start, terms are said as dates. Without one, as days before it. */
interface TermDays {
  today: CalendarDate;
  startDate?: CalendarDate;
}

const t = i18n.getFixedT(null, ['terms', 'catalog']);

export function listDocuments(types: readonly DocumentType[]): string {
  return types.map((type) => t(`catalog:documents.${type}`)).join(', ');
}

const daysBefore = (count: number): string => (count === 0 ? t('firstDay') : t('daysBefore', { count }));

/** Nothing where the offering takes no deposit. */
export function describeDeposit(
  terms: StatedTerms,
  { today, startDate }: TermDays,
): { offered: boolean; title: string; body: string } | undefined {
  const { depositIdr, priceIdr, unit, balanceDueDays } = terms;
  if (!depositIdr || (startDate && depositIdr >= priceIdr)) return undefined;
  const offer = startDate && depositOffer(terms, { startDate, priceIdr }, today);
  if (startDate && !offer) return { offered: false, title: t('deposit.inFull'), body: t('deposit.tooNear') };
  return {
    offered: true,
    title: t('deposit.title', { amount: formatRupiah(depositIdr), unit: t(`catalog:perUnit.${unit}`) }),
    body: t('deposit.rest', { due: offer ? formatDate(offer.balanceDueDate) : daysBefore(balanceDueDays) }),
  };
}

/** Nothing where no document can wait until after the checkout. */
export function describeLaterDocuments(
  { laterDocs, docsDueDays }: Pick<SaleTerms, 'laterDocs' | 'docsDueDays'>,
  { today, startDate }: TermDays,
): string | undefined {
  const dated = startDate && documentsAtCheckout({ requiredDocs: [], laterDocs, docsDueDays }, startDate, today);
  if ((dated ? dated.laterDocs : laterDocs).length === 0) return undefined;
  const due = dated && dated.docsDueDate ? formatDate(dated.docsDueDate) : daysBefore(docsDueDays);
  return t('laterDocuments', { documents: listDocuments(laterDocs), due });
}

function describePeriod({ from, until }: FeePeriod): string {
  if (from && until) return formatDayRange(from, until);
  if (until) return t('fees.until', { date: formatDay(until) });
  return from ? t('fees.from', { date: formatDay(from) }) : t('fees.fromNow');
}

/** Each period with what cancelling in it costs, the earliest first. */
export function describeFees(
  tiers: readonly FeeTier[],
  { today, startDate }: TermDays,
): { when: string; fee: string }[] {
  const row = (when: string, percent: number): { when: string; fee: string } => ({
    when,
    fee: percent === 0 ? t('fees.free') : `${percent}%`,
  });
  if (startDate)
    return feePeriods(tiers, startDate, today).map((period) => row(describePeriod(period), period.percent));
  const [first] = tiers;
  if (!first) return [];
  return [
    row(t('fees.earlier', { count: first.daysBefore }), 0),
    ...tiers.map(({ daysBefore: count, percent }) =>
      row(count === 0 ? t('fees.fromFirstDay') : t('fees.fromDays', { count }), percent),
    ),
  ];
}
