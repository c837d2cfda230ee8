import { formatRupiah } from '@sesafar/rules';
import { get } from 'react-hook-form';
import { listDocuments } from '@/lib/browse/term-words';
import type { Part } from '@/lib/console/partner/offering-edits';
import { type OfferingValues, roomUpgradesOf } from '@/lib/console/partner/offering-form';
import { i18n } from '@/lib/i18n';
import { type Asking, factQuestions } from './FactFields';

const t = i18n.getFixedT(null, ['ownOfferings', 'catalog', 'terms', 'facts']);

const askingOf = (part: Part): Asking | undefined => get({ facts: factQuestions() }, part) as Asking | undefined;

export function namePart(part: Part): string {
  return askingOf(part)?.label ?? (get(t('parts', { returnObjects: true }), part) as string);
}

const descriptions: Partial<Record<Part, (values: OfferingValues) => unknown>> = {
  city: ({ city }) => t(`catalog:cities.${city}`),
  unit: ({ unit }) => t(`catalog:perUnit.${unit}`),
  daily: ({ daily, unit }) => t(`form.sold.${daily ? (unit === 'room' ? 'night' : 'day') : 'fixed'}`),
  priceIdr: ({ priceIdr }) => priceIdr && formatRupiah(priceIdr),
  depositIdr: ({ depositIdr }) => depositIdr && formatRupiah(depositIdr),
  balanceDueDays: ({ balanceDueDays: count }) => t('terms:daysBefore', { count }),
  docsDueDays: ({ docsDueDays: count }) => t('terms:daysBefore', { count }),
  requiredDocs: ({ requiredDocs }) => listDocuments(requiredDocs),
  laterDocs: ({ laterDocs }) => listDocuments(laterDocs),
  photos: ({ photos }) => t('conflict.photos', { count: photos.length }),
  roomExtras: (values) =>
    roomUpgradesOf(values).map(({ room, extraIdr }) => `${t(`terms:room.names.${room}`)} +${formatRupiah(extraIdr)}`),
  cancelFees: ({ cancelFees }) =>
    cancelFees.map(({ daysBefore: count, percent }) => `${t('terms:fees.fromDays', { count })}: ${percent}%`),
  'facts.stays': ({ facts }) => facts.stays?.map(({ hotelName, city }) => hotelName || t(`catalog:cities.${city}`)),
  'facts.itinerary': ({ facts }) => facts.itinerary?.map(({ title }) => title),
};

/** What a part holds, in a line or a few. */
export function describePart(part: Part, values: OfferingValues): string {
  const asking = askingOf(part);
  const options = asking && 'options' in asking ? asking.options : [];
  const held: unknown = descriptions[part] ? descriptions[part](values) : get(values, part);
  const words = [held ?? []]
    .flat()
    .map((each) => options.find(({ value }) => value === each)?.label ?? (each as string));
  return words.join(' · ') || t('facts:notStated');
}
