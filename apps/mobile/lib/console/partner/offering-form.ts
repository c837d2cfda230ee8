import {
  extraIdr,
  offeringDetails,
  plainSaleTerms,
  rupiah,
  slotSeries,
  type Offering,
  type OfferingFacts,
} from '@sesafar/contract';
import {
  baseRoomOf,
  categoryUnits,
  MAX_PRICE_IDR,
  parsePosition,
  roomSharings,
  weeklySlots,
  type Category,
  type DocumentType,
  type RoomSharing,
  type RoomUpgrade,
} from '@sesafar/rules';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

type SeriesValues = Partial<z.output<typeof slotSeries>>;

const termNames = ['daily', 'depositIdr', 'balanceDueDays', 'laterDocs', 'docsDueDays', 'cancelFees'] as const;

/** What a draft that 1.0.0 kept on the device lacks. */
export const saleTermParts = [...termNames, 'roomExtras' as const];

const typedAsSaved = [
  ...termNames,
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
  /** What each room type costs on top of the price. One without an amount is not sold. */
  roomExtras: Partial<Record<RoomSharing, number>>;
  /** The first dates of a new offering. */
  series: SeriesValues;
};

/** As pasted from a brochure or WhatsApp. The offering's page draws its own. */
const LIST_MARK = /^\s*(?:[•·●▪✓✔☑✅❌✗]\uFE0F?|(?:[-–*]|\d{1,2}[.)])\s)/;

const filledIn = (lines: string[]): string[] => lines.map((line) => line.replace(LIST_MARK, '').trim()).filter(Boolean);

export function withoutBlanks({
  inclusions,
  exclusions,
  facts,
  series,
  ...values
}: OfferingValues): Omit<OfferingValues, 'series'> & { series?: SeriesValues } {
  const hasDates = (series.startDate ?? series.endDate ?? series.quota ?? series.extraIdr) !== undefined;
  return {
    ...values,
    inclusions: filledIn(inclusions),
    exclusions: filledIn(exclusions),
    facts: { ...facts, contents: facts.contents && filledIn(facts.contents) },
    series: hasDates ? { ...series, weeks: values.daily ? 1 : series.weeks } : undefined,
  };
}

export function roomUpgradesOf(typed: Pick<OfferingValues, 'roomExtras'> & { facts?: OfferingFacts }): RoomUpgrade[] {
  const base = baseRoomOf({ facts: typed.facts ?? {} });
  return roomSharings.flatMap((room) => {
    const amount = typed.roomExtras[room];
    return room === base || amount === undefined ? [] : [{ room, extraIdr: amount }];
  });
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
      roomExtras: z.partialRecord(z.enum(roomSharings), extraIdr.optional()),
      depositIdr: rupiah(1, MAX_PRICE_IDR).nullable(),
    })
    .required({ balanceDueDays: true, docsDueDays: true })
    .transform(({ position, series, roomExtras, ...details }) => ({
      details: {
        ...details,
        roomUpgrades: roomUpgradesOf({ roomExtras, facts: details.facts }),
        lat: null,
        lng: null,
        ...parsePosition(position),
      },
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
  const { roomUpgrades, ...terms } = plainSaleTerms;
  return {
    ...terms,
    roomExtras: {},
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

export function writePosition({ lat, lng }: { lat?: number | null; lng?: number | null }): string {
  return lat && lng ? `${lat.toFixed(6)}, ${lng.toFixed(6)}` : '';
}

export function valuesOf(offering: Offering): OfferingValues {
  return {
    ...(Object.fromEntries(typedAsSaved.map((name) => [name, offering[name]])) as TypedAsSaved),
    priceIdr: offering.priceIdr,
    position: writePosition(offering),
    roomExtras: Object.fromEntries(offering.roomUpgrades.map((upgrade) => [upgrade.room, upgrade.extraIdr])),
    series: {},
  };
}
