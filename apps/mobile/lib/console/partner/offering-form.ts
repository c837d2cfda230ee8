import {
  itineraryDay,
  offeringDetails,
  offeringFacts,
  plainSaleTerms,
  slotSeries,
  stay,
  type Offering,
  type Partner,
} from '@sesafar/contract';
import {
  type Category,
  categoryUnits,
  type City,
  distanceMetres,
  type DocumentType,
  mosqueOf,
  parsePosition,
  weeklySlots,
} from '@sesafar/rules';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

type SeriesValues = Partial<z.output<typeof slotSeries>>;

const typedAsSaved = [
  'title',
  'description',
  'city',
  'unit',
  'requiredDocs',
  'photos',
  'facts',
  'inclusions',
  'exclusions',
  'policyNote',
] as const;
type TypedAsSaved = Pick<Offering, (typeof typedAsSaved)[number]>;

/** An offering while it is typed. A list may hold blank lines, and the position is still text. */
export type OfferingValues = TypedAsSaved & {
  priceIdr?: number;
  position: string;
  /** The first dates of a new offering. */
  series: SeriesValues;
};

const filledIn = (lines: string[] | undefined): string[] | undefined => lines?.filter((line) => line.trim());

function withoutBlanks({ inclusions, exclusions, facts, series, ...values }: OfferingValues): object {
  return {
    ...values,
    inclusions: filledIn(inclusions),
    exclusions: filledIn(exclusions),
    facts: { ...facts, contents: filledIn(facts.contents) },
    series: (series.startDate ?? series.endDate ?? series.quota) === undefined ? undefined : series,
  };
}

export const offeringForm = z.preprocess(
  withoutBlanks,
  offeringDetails
    .extend({
      position: z
        .string()
        .trim()
        .refine((typed) => !typed || parsePosition(typed)),
      series: slotSeries.optional(),
    })
    .transform(({ position, series, ...details }) => ({
      details: { ...details, lat: null, lng: null, ...parsePosition(position) },
      slots: series ? weeklySlots(series) : [],
    })),
);

export type OfferingToSave = z.output<typeof offeringForm>;
export type OfferingControl = Control<OfferingValues, unknown, OfferingToSave>;

const usualDocuments: Partial<Record<Category, DocumentType[]>> = {
  package: ['passport', 'photo', 'vaccination'],
  visa: ['passport', 'photo'],
};

export function blankOffering(category: Category): OfferingValues {
  return {
    title: '',
    description: '',
    city: 'makkah',
    unit: categoryUnits[category][0],
    requiredDocs: usualDocuments[category] ?? [],
    photos: [],
    facts: {},
    inclusions: [],
    exclusions: [],
    policyNote: '',
    position: '',
    series: { weeks: 1 },
  };
}

export function valuesOf(offering: Offering): OfferingValues {
  const { priceIdr, lat, lng } = offering;
  return {
    ...(Object.fromEntries(typedAsSaved.map((name) => [name, offering[name]])) as TypedAsSaved),
    priceIdr,
    position: lat === null ? '' : `${lat.toFixed(6)}, ${lng?.toFixed(6)}`,
    series: {},
  };
}

/** Showing a list in a form gives it the value `[]`, which is no change. */
export function sameValues(one: OfferingValues, other: OfferingValues): boolean {
  const withoutEmptyLists = (_key: string, value: unknown): unknown =>
    Array.isArray(value) && value.length === 0 ? undefined : value;
  return JSON.stringify(one, withoutEmptyLists) === JSON.stringify(other, withoutEmptyLists);
}

export function metresFromMosque(position: string, city: City): number | null {
  const place = parsePosition(position);
  return place ? Math.round(distanceMetres(place, mosqueOf(city))) : null;
}

function readableFacts({ stays, itinerary, ...facts }: OfferingValues['facts']): Offering['facts'] {
  return Object.assign(
    {
      stays: stays?.flatMap((each) => stay.safeParse(each).data ?? []),
      itinerary: itinerary?.flatMap((each) => itineraryDay.safeParse(each).data ?? []),
    },
    ...Object.entries({ ...facts, contents: filledIn(facts.contents) }).map(
      ([name, value]) => offeringFacts.safeParse({ [name]: value }).data,
    ),
  ) as Offering['facts'];
}

/** The offering that these values would make, leaving out whatever cannot be read yet. */
export function previewOf(values: OfferingValues, partner: Partner, saved: Offering | undefined): Offering {
  const series = slotSeries.safeParse(values.series).data;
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
    ...plainSaleTerms,
    ...saved,
    ...values,
    priceIdr: values.priceIdr || 0,
    belowReferenceIdr: null,
    placeholders: [],
    facts: readableFacts(values.facts),
    inclusions: filledIn(values.inclusions) ?? [],
    exclusions: filledIn(values.exclusions) ?? [],
    lat: null,
    lng: null,
    ...parsePosition(values.position),
    distanceMetres: metresFromMosque(values.position, values.city),
  };
}
