import {
  itineraryDay,
  type Offering,
  offeringFacts,
  type Partner,
  plainSaleTerms,
  saleTermsForm,
  slotSeries,
  stay,
} from '@sesafar/contract';
import { type City, distanceMetres, mosqueOf, parsePosition, slotClosesAt, weeklySlots } from '@sesafar/rules';
import type { z } from 'zod';
import { type OfferingValues, roomUpgradesOf, withoutBlanks } from './offering-form';

export function metresFromMosque(position: string, city: City): number | null {
  const place = parsePosition(position);
  return place ? Math.round(distanceMetres(place, mosqueOf(city))) : null;
}

/** Those of the fields that the schema can read, each by itself. */
function readable<Fields extends object>(schema: z.ZodType<Fields>, typed: object): Fields {
  return Object.assign(
    {},
    ...Object.entries(typed).map((field) => schema.safeParse(Object.fromEntries([field])).data),
  ) as Fields;
}

/** The offering that these values would make, leaving out whatever cannot be read yet. */
export function previewOf(typed: OfferingValues, partner: Partner, saved: Offering | undefined): Offering {
  const values = withoutBlanks(typed);
  const { stays, itinerary, ...facts } = values.facts;
  const series = slotSeries.safeParse(values.series).data;
  const terms = Object.entries({ ...values, roomUpgrades: roomUpgradesOf(values) }).filter(
    ([name, value]) => name in plainSaleTerms && value !== undefined,
  );
  return {
    id: '',
    partnerId: partner.id,
    partner,
    category: partner.category,
    status: 'draft',
    rating: 0,
    reviewCount: 0,
    slots: (series ? weeklySlots(series) : []).map((slot) => ({
      ...slot,
      id: slot.startDate,
      booked: 0,
      extraIdr: slot.extraIdr ?? 0,
      onSale: true,
      termsVersion: '',
    })),
    ...saved,
    ...values,
    ...plainSaleTerms,
    ...readable(saleTermsForm, Object.fromEntries(terms)),
    priceIdr: values.priceIdr || 0,
    belowReferenceIdr: null,
    placeholders: [],
    facts: {
      ...readable(offeringFacts, facts),
      stays: stays?.flatMap((each) => stay.safeParse(each).data ?? []),
      itinerary: itinerary?.flatMap((each) => itineraryDay.safeParse(each).data ?? []),
    },
    lat: null,
    lng: null,
    ...parsePosition(values.position),
    distanceMetres: metresFromMosque(values.position, values.city),
  };
}

/** The slots that pilgrims can book, or could once it is published. */
export function openSlotsOf(offering: Offering, nowMs: number): Offering['slots'] {
  return offering.slots
    .filter((slot) => (offering.status === 'published' ? slot.onSale : slotClosesAt(offering, slot).getTime() > nowMs))
    .map((slot) => ({ ...slot, onSale: true }));
}
