import type { Offering } from '@sesafar/contract';
import { dayInRiyadh, formatRupiah } from '@sesafar/rules';
import { type Described, describeFacts } from '@/lib/browse/offering-facts';
import { describeDeposit, describeFees, describeLaterDocuments } from '@/lib/browse/term-words';
import { formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { serverNow } from '@/lib/server-clock';
import type { Picks } from './checkout-form';
import { saleOf } from './checkout-sale';

/** What one term no longer says, and what it says instead. Either may be empty. */
export interface TermChange {
  label: string;
  before: string[];
  now: string[];
}

/** In words, and always in the same order. */
type Terms = [label: string, lines: string[]][];

const t = i18n.getFixedT(null, ['checkout', 'catalog', 'facts', 'offering', 'terms']);

function factsInWords(described: Described): Terms {
  const days = (described.facts.itinerary ?? []).map((day, index) =>
    dotted(t('changed.day', { day: index + 1 }), day.title, day.description),
  );
  return [
    ...describeFacts(described).map(({ name, lines }): Terms[number] => [t(`facts:names.${name}`), lines]),
    [t('offering:itinerary.title'), days],
  ];
}

/** Everything that an order would keep. */
function termsOf(offering: Offering, picks: Picks): Terms | undefined {
  const { slot, quote } = saleOf(offering, picks);
  if (!quote) return undefined;
  const { title, unit, city, lat, lng, facts, requiredDocs, cancelFees } = offering;
  const when = { today: dayInRiyadh(new Date(serverNow())), startDate: quote.startDate };
  const deposit = describeDeposit(offering, when);
  return [
    [t('changed.dates'), [formatDateRange(quote.startDate, quote.endDate)]],
    [t('terms:room.title'), quote.room ? [t(`terms:room.names.${quote.room}`)] : []],
    [t('changed.price'), [`${formatRupiah(quote.priceIdr)} ${t(`catalog:perUnit.${unit}`)}`]],
    [t('plan.title'), deposit?.offered ? [deposit.title, deposit.body] : []],
    [t('terms:fees.title'), describeFees(cancelFees, when).map((tier) => `${tier.when}: ${tier.fee}`)],
    [t('offering:policy.title'), [offering.policyNote]],
    [t('changed.name'), [title]],
    [t('changed.place'), [dotted(t(`catalog:cities.${city}`), lat !== null && `${lat}, ${lng}`)]],
    ...factsInWords({ ...offering, facts: { ...facts, ...slot?.revision } }),
    [t('offering:included'), offering.inclusions],
    [t('offering:excluded'), offering.exclusions],
    [t('changed.documents'), requiredDocs.map((type) => t(`catalog:documents.${type}`))],
    [t('changed.laterDocuments'), [describeLaterDocuments(offering, when) ?? '']],
  ];
}

function differences(earlier: Terms, later: Terms): TermChange[] {
  return later.flatMap(([label, lines], index) => {
    const earlierLines = earlier[index]?.[1] ?? [];
    const before = earlierLines.filter((line) => line && !lines.includes(line));
    const now = lines.filter((line) => line && !earlierLines.includes(line));
    return before.length + now.length > 0 ? { label, before, now } : [];
  });
}

/** How an order for these picks would differ from the one that the booker was shown. Other days and rooms do not count. */
export function termChanges(shown: Offering, offering: Offering, picks: Picks): TermChange[] {
  const now = shown === offering ? undefined : termsOf(offering, picks);
  // A date that was added since has been seen only as it now is.
  const earlier = now && (termsOf(shown, picks) ?? termsOf({ ...shown, slots: offering.slots }, picks));
  return now && earlier ? differences(earlier, now) : [];
}

/** What the partner has changed on a booked departure. */
export function factChanges(now: Described, promised: Described['facts']): TermChange[] {
  return differences(factsInWords({ ...now, facts: promised }), factsInWords(now));
}
