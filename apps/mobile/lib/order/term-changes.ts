import type { Offering, Slot } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { describeFacts } from '@/lib/browse/offering-facts';
import { formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';

/** What one term no longer says, and what it says instead. Either may be empty. */
export interface TermChange {
  label: string;
  before: string[];
  now: string[];
}

const t = i18n.getFixedT(null, ['checkout', 'catalog', 'facts', 'offering']);

/** Everything that an order would keep, in words, always in the same order. */
function termsOf(offering: Offering, slot: Slot | undefined): [label: string, lines: string[]][] {
  const { title, priceIdr, unit, city, lat, lng, facts, requiredDocs } = offering;
  const days = (facts.itinerary ?? []).map((day, index) =>
    dotted(t('changed.day', { day: index + 1 }), day.title, day.description),
  );
  return [
    [t('changed.dates'), slot ? [formatDateRange(slot.startDate, slot.endDate)] : []],
    [t('changed.price'), [`${formatRupiah(priceIdr)} ${t(`catalog:perUnit.${unit}`)}`]],
    [t('offering:policy.title'), [offering.policyNote]],
    [t('changed.name'), [title]],
    [t('changed.place'), [dotted(t(`catalog:cities.${city}`), lat !== null && `${lat}, ${lng}`)]],
    ...describeFacts(offering).map(({ name, lines }): [string, string[]] => [t(`facts:names.${name}`), lines]),
    [t('offering:itinerary.title'), days],
    [t('offering:included'), offering.inclusions],
    [t('offering:excluded'), offering.exclusions],
    [t('changed.documents'), requiredDocs.map((type) => t(`catalog:documents.${type}`))],
  ];
}

/** How an order on this slot would differ from the one that the booker was shown. */
export function termChanges(shown: Offering, offering: Offering, slot: Slot | undefined): TermChange[] {
  if (shown === offering) return [];
  const earlier = termsOf(shown, shown.slots.find(({ id }) => id === slot?.id) ?? slot);
  return termsOf(offering, slot).flatMap(([label, lines], index) => {
    const earlierLines = earlier[index]?.[1] ?? [];
    const before = earlierLines.filter((line) => line && !lines.includes(line));
    const now = lines.filter((line) => line && !earlierLines.includes(line));
    return before.length + now.length > 0 ? { label, before, now } : [];
  });
}
