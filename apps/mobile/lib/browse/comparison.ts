import type { Offering } from '@sesafar/contract';
import { type CalendarDate, daysBetween, documentsAtCheckout, formatRupiah, roomsOf } from '@sesafar/rules';
import { formatDateRange } from '@/lib/dates';
import { formatRating, formatShortRupiah } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { withQuery } from '@/lib/with-query';
import { describeAvailability, isBookable } from './availability';
import { asChosen, type Choice, choose, type Wish } from './choice';
import { describeFacts } from './offering-facts';
import { describeNightPrice, describePriceBasis } from './price-words';
import { describeDeposit, describeFees, describeLaterDocuments } from './term-words';

export const MOST_COMPARED = 3;

const t = i18n.getFixedT(null, ['saved', 'catalog', 'offering', 'facts', 'trust', 'terms']);

export function comparisonLink(ids: readonly string[], wish: Wish = {}): string {
  return withQuery('/compare', { ids: ids.slice(0, MOST_COMPARED).join(','), ...wish });
}

export function comparedIds(link = ''): string[] {
  return [...new Set(link.split(',').filter(Boolean))].slice(0, MOST_COMPARED);
}

/** The dates wished for, as this offering sells them. It names a slot only if one starts on that very day. */
export function wishFor({ daily, slots }: Offering, { startDate, endDate, room }: Wish): Wish {
  if (daily) return { startDate, endDate };
  const sameDay = slots.filter((slot) => slot.onSale && slot.startDate === startDate);
  return { slot: (sameDay.find((slot) => slot.endDate === endDate) ?? sameDay[0])?.id, room };
}

/** On the dates wished for, or else on the offering's nearest with a seat. */
function chooseNearest(offering: Offering, wish: Wish, today: CalendarDate): Choice {
  const exact = wishFor(offering, wish);
  const gap = (date: CalendarDate): number => Math.abs(daysBetween(wish.startDate ?? today, date));
  const [nearest] = offering.slots
    .filter(({ onSale }) => onSale)
    .sort((a, b) => Number(isBookable(b)) - Number(isBookable(a)) || gap(a.startDate) - gap(b.startDate));
  return choose(offering, { ...exact, slot: exact.slot ?? nearest?.id }, today);
}

function describeDates(offering: Offering, { quote, lost }: Choice, wish: Wish): string[] {
  if (!offering.slots.some(({ onSale }) => onSale)) return [t('catalog:offSale')];
  if (!quote) return [t(lost ? 'notOnThoseDates' : 'catalog:anyDates')];
  return [
    formatDateRange(quote.startDate, quote.endDate),
    wish.startDate && wish.startDate !== quote.startDate ? t('nearestDate') : '',
    describeAvailability(offering, { quota: quote.seatsLeft, booked: 0 }).label,
  ];
}

type Described = [label: string, lines: (string | undefined)[]];

function describe(listed: Offering, wish: Wish, today: CalendarDate): Described[] {
  const choice = chooseNearest(listed, wish, today);
  const offering = asChosen(listed, choice);
  const { rating, reviewCount, belowReferenceIdr } = offering;
  const { quote, slot } = choice;
  const days = { today, startDate: quote?.startDate };
  const { requiredDocs } = quote ? documentsAtCheckout(offering, quote.startDate, today) : offering;
  const documents = [
    ...requiredDocs.map((type) => t(`catalog:documents.${type}`)),
    describeLaterDocuments(offering, days),
  ];
  const deposit = describeDeposit(offering, days);
  const rooms = roomsOf(listed).map(
    ({ room, extraIdr }) =>
      `${t(`terms:room.names.${room}`)}: ${formatShortRupiah(listed.priceIdr + (slot?.extraIdr ?? 0) + extraIdr)}`,
  );
  return [
    [
      t('rows.price'),
      [
        formatRupiah(offering.priceIdr),
        offering.facts.roomSharing
          ? t(`offering:priceFor.${offering.facts.roomSharing}`)
          : describePriceBasis(offering, quote),
        describeNightPrice(offering, quote),
        belowReferenceIdr === null ? undefined : t('catalog:belowReference'),
      ],
    ],
    [t(wish.startDate ? 'rows.date' : 'rows.nextDate'), describeDates(offering, choice, wish)],
    [t('rows.payment'), deposit ? [deposit.title, deposit.body] : [t('terms:deposit.inFull')]],
    [t('trust:partner'), [offering.partner.companyName]],
    [
      t('trust:rating'),
      reviewCount > 0
        ? [t('catalog:rated', { rating: formatRating(rating) }), t('offering:reviews.count', { count: reviewCount })]
        : [t('catalog:unrated')],
    ],
    [t('rows.city'), [t(`catalog:cities.${offering.city}`)]],
    ...describeFacts(offering).map(({ name, lines }): Described => [
      t(`facts:names.${name}`),
      name === 'roomSharing' ? rooms : lines,
    ]),
    [t('offering:included'), offering.inclusions],
    [t('offering:excluded'), offering.exclusions],
    [t('offering:needs.title'), documents.some(Boolean) ? documents : [t('noDocuments')]],
    [t('terms:fees.title'), describeFees(offering.cancelFees, days).map(({ when, fee }) => `${when}: ${fee}`)],
    [t('offering:policy.title'), [offering.policyNote]],
  ];
}

export interface ComparedRow {
  label: string;
  /** The lines of each offering. None means that its partner has not said. */
  cells: string[][];
  differs: boolean;
}

/** One row for each thing that any of the offerings states. They are all of one category. */
export function compare(offerings: readonly Offering[], wish: Wish, today: CalendarDate): ComparedRow[] {
  const columns = offerings.map((offering) => describe(offering, wish, today));
  const rows = (columns[0] ?? []).map(([label], row) => {
    const cells = columns.map((column) => column[row]?.[1].flatMap((line) => line || []) ?? []);
    const meanings = cells.map((lines) =>
      lines
        .map((line) => line.toLowerCase())
        .sort()
        .join('\n'),
    );
    return { label, cells, differs: new Set(meanings).size > 1 };
  });
  return rows.filter(({ cells }) => cells.some((lines) => lines.length > 0));
}
