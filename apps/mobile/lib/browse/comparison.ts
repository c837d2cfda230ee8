import type { Offering } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { formatDateRange } from '@/lib/dates';
import { formatRating } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { describeAvailability, slotToShow } from './availability';
import { describeFacts } from './offering-facts';

export const MOST_COMPARED = 3;

export function comparisonLink(ids: readonly string[]): string {
  return `/compare?ids=${ids.slice(0, MOST_COMPARED).join(',')}`;
}

export function comparedIds(link = ''): string[] {
  return [...new Set(link.split(',').filter(Boolean))].slice(0, MOST_COMPARED);
}

export interface ComparedRow {
  label: string;
  /** The lines of each offering. None means that its partner has not said. */
  cells: string[][];
  differs: boolean;
}

function describe(offering: Offering): [label: string, lines: string[]][] {
  const t = i18n.getFixedT(null, ['saved', 'catalog', 'offering', 'facts', 'trust']);
  const { rating, reviewCount, requiredDocs } = offering;
  const slot = slotToShow(offering.slots);
  return [
    [t('rows.price'), [formatRupiah(offering.priceIdr), t(`catalog:perUnit.${offering.unit}`)]],
    [t('trust:partner'), [offering.partner.companyName]],
    [
      t('trust:rating'),
      reviewCount > 0
        ? [t('catalog:rated', { rating: formatRating(rating) }), t('offering:reviews.count', { count: reviewCount })]
        : [t('catalog:unrated')],
    ],
    [
      t('rows.nextDate'),
      [slot ? formatDateRange(slot.startDate, slot.endDate) : '', describeAvailability(offering, slot).label],
    ],
    [t('rows.city'), [t(`catalog:cities.${offering.city}`)]],
    ...describeFacts(offering).map(({ name, lines }): [string, string[]] => [t(`facts:names.${name}`), lines]),
    [t('offering:included'), offering.inclusions],
    [t('offering:excluded'), offering.exclusions],
    [
      t('offering:needs.title'),
      requiredDocs.length > 0 ? requiredDocs.map((type) => t(`catalog:documents.${type}`)) : [t('noDocuments')],
    ],
    [t('offering:policy.title'), [offering.policyNote]],
  ];
}

/** One row for each thing that any of the offerings states. They are all of one category. */
export function compare(offerings: readonly Offering[]): ComparedRow[] {
  const columns = offerings.map(describe);
  const rows = (columns[0] ?? []).map(([label], row) => {
    const cells = columns.map((column) => column[row]?.[1].filter(Boolean) ?? []);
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
