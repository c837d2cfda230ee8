import type { Offering, Stay } from '@sesafar/contract';
import { baseRoomOf, cities, type Category } from '@sesafar/rules';
import { dotted, formatDistance } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import type { IconName } from '@/lib/ui/icons';
import type { facts as words } from '@/locales/en/facts';

export interface FactLine {
  name: keyof typeof words.names;
  icon: IconName;
  /** Empty where the partner has not said. */
  lines: string[];
}

export type Described = Pick<Offering, 'category' | 'city' | 'unit' | 'facts' | 'distanceMetres'>;
type Stated = [FactLine['name'], IconName, string | string[] | undefined];

const t = i18n.getFixedT(null, 'facts');

function counted(
  unit: 'days' | 'nights' | 'hours' | 'beds' | 'stars' | 'people',
  count: number | undefined,
): string | undefined {
  return count === undefined ? undefined : t(unit, { count });
}

export function describeFlag(
  name: 'directFlight' | 'visaIncluded' | 'multipleEntry' | 'accessible' | 'airportPickup',
  flag: boolean | undefined,
): string | undefined {
  return flag === undefined ? undefined : t(`${name}.${flag ? 'true' : 'false'}`);
}

function describeStay({ hotelName, stars, distanceMetres, nights }: Stay): string[] {
  const distance = distanceMetres !== undefined && formatDistance(distanceMetres);
  return [hotelName ?? '', dotted(counted('stars', stars), distance, counted('nights', nights))];
}

const factsOf: Record<Category, (offering: Described) => Stated[]> = {
  package: ({ facts }) => [
    ['days', 'time', counted('days', facts.days)],
    ['departureCity', 'location', facts.departureCity],
    ['flight', 'airplane', [facts.airline ?? '', describeFlag('directFlight', facts.directFlight) ?? '']],
    ['visa', 'document-text', describeFlag('visaIncluded', facts.visaIncluded)],
    ...cities.map((city): Stated => [
      city,
      'bed',
      facts.stays?.filter((stay) => stay.city === city).flatMap(describeStay),
    ]),
    ['roomSharing', 'people', facts.roomSharing && t(`roomSharings.${facts.roomSharing}`)],
    ['meals', 'restaurant', facts.meals && t(`mealPlans.${facts.meals}`)],
    ['accessible', 'accessibility', describeFlag('accessible', facts.accessible)],
  ],
  visa: ({ facts }) => [
    ['visaKind', 'document-text', facts.visaKind && t(`visaKinds.${facts.visaKind}`)],
    ['processingDays', 'time', counted('days', facts.processingDays)],
    ['validityDays', 'calendar', counted('days', facts.validityDays)],
    ['multipleEntry', 'enter', describeFlag('multipleEntry', facts.multipleEntry)],
  ],
  hotel: ({ facts, distanceMetres }) => [
    ['stars', 'star', counted('stars', facts.stars)],
    ['distance', 'walk', distanceMetres === null ? undefined : formatDistance(distanceMetres)],
    ['beds', 'bed', counted('beds', facts.beds)],
    ['meals', 'restaurant', facts.meals && t(`mealPlans.${facts.meals}`)],
    ['amenities', 'sparkles', facts.amenities?.map((amenity) => t(`amenities.${amenity}`))],
  ],
  transport: ({ facts }) => [
    ['routeFrom', 'navigate', facts.routeFrom],
    ['routeTo', 'location', facts.routeTo],
    ['airportPickup', 'airplane', describeFlag('airportPickup', facts.airportPickup)],
    ['vehicle', facts.vehicle === 'train' ? 'train' : 'bus', facts.vehicle && t(`vehicles.${facts.vehicle}`)],
    ['capacity', 'people', counted('people', facts.capacity)],
  ],
  guide: ({ facts }) => [
    ['languages', 'chatbubbles', facts.languages?.map((language) => t(`guideLanguages.${language}`)).join(', ')],
    ['groupSize', 'people', counted('people', facts.groupSize)],
    ['hours', 'time', counted('hours', facts.hours)],
  ],
  extra: ({ facts }) => [
    ['handover', 'cube', facts.handover && t(`handovers.${facts.handover}`)],
    ['contents', 'bag-handle', facts.contents],
  ],
};

/** Every fact of the offering's category in words, stated or not, always in the same order. */
export function describeFacts(offering: Described): FactLine[] {
  return factsOf[offering.category](offering).map(([name, icon, value = []]) => ({
    name,
    icon,
    lines: [value].flat().filter(Boolean),
  }));
}

type Highlight = [icon: IconName, text: string | undefined];

type Highlighted = Described & Pick<Offering, 'roomUpgrades'>;

const highlightsOf: Record<Category, (offering: Highlighted) => Highlight[]> = {
  package({ facts, roomUpgrades: { length: count } }) {
    const stay = facts.stays?.find(({ city }) => city === 'makkah');
    return [
      ['airplane-outline', dotted(facts.departureCity, describeFlag('directFlight', facts.directFlight))],
      [
        'bed-outline',
        dotted(
          counted('stars', stay?.stars),
          stay?.distanceMetres !== undefined && formatDistance(stay.distanceMetres),
        ),
      ],
      [
        'people-outline',
        count > 0
          ? dotted(i18n.t(`room.names.${baseRoomOf({ facts })}`, { ns: 'terms' }), t('moreRooms', { count }))
          : undefined,
      ],
    ];
  },
  visa: ({ facts: { processingDays: count } }) => [
    ['time-outline', count === undefined ? undefined : t('readyIn', { count })],
  ],
  hotel: ({ city, facts, distanceMetres }) => [
    [
      'location-outline',
      dotted(i18n.t(`cities.${city}`, { ns: 'catalog' }), distanceMetres !== null && formatDistance(distanceMetres)),
    ],
    ['bed-outline', dotted(counted('stars', facts.stars), counted('beds', facts.beds))],
  ],
  transport: ({ facts, unit }) => (unit === 'vehicle' ? [['people-outline', counted('people', facts.capacity)]] : []),
  guide: ({ facts }) => [['people-outline', dotted(counted('people', facts.groupSize), counted('hours', facts.hours))]],
  extra: ({ facts }) => [['cube-outline', facts.handover && t(`handovers.${facts.handover}`)]],
};

/** The one or two stated facts by which people choose between cards. */
export function describeHighlights(offering: Highlighted): Highlight[] {
  return highlightsOf[offering.category](offering).filter(([, text]) => text);
}
