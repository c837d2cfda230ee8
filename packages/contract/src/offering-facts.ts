import { z } from 'zod';
import { cities, roomSharings, type Category } from '@sesafar/rules';
import { count, flag, ifStated, line, numeric, setOf, text } from './fields';

export const mealPlans = ['none', 'breakfast', 'half_board', 'full_board'] as const;
export const visaKinds = ['umrah', 'tourist', 'transit'] as const;
export const amenities = [
  'wifi',
  'mosque_view',
  'shuttle',
  'indonesian_food',
  'restaurant',
  'laundry',
  'wheelchair_access',
  'prayer_room',
  'family_rooms',
  'kettle',
] as const;
export const vehicles = ['car', 'suv', 'van', 'minibus', 'coach', 'train'] as const;
export const guideLanguages = [
  'indonesian',
  'javanese',
  'sundanese',
  'madurese',
  'malay',
  'arabic',
  'english',
] as const;
export const handovers = ['home', 'airport', 'hotel', 'digital'] as const;

export const MAX_TRIP_DAYS = 60;
export const MAX_STAYS = 6;
export const MAX_DISTANCE_METRES = 100_000;

export const tripDays = count(1, MAX_TRIP_DAYS);
export const stars = count(1, 5);
export const metresToMosque = count(0, MAX_DISTANCE_METRES);

export const latitude = numeric(z.number().min(-90).max(90));
export const longitude = numeric(z.number().min(-180).max(180));

/** For a lost pilgrim to show a taxi driver. */
const whereabouts = { address: ifStated(line(200)), arabicName: ifStated(line(100)) };

/** A package's hotel in one city. */
export const stay = z.object({
  city: z.enum(cities),
  hotelName: ifStated(line(100)),
  stars: ifStated(stars),
  distanceMetres: ifStated(metresToMosque),
  nights: ifStated(tripDays),
  ...whereabouts,
  lat: ifStated(latitude),
  lng: ifStated(longitude),
});
export type Stay = z.output<typeof stay>;

export const itineraryDay = z.object({ title: line(100), description: ifStated(text(500)) });
export type ItineraryDay = z.output<typeof itineraryDay>;

const meals = ifStated(z.enum(mealPlans));

export const categoryFacts = {
  package: z.object({
    days: ifStated(tripDays),
    departureCity: ifStated(line(60)),
    airline: ifStated(line(60)),
    directFlight: ifStated(flag),
    visaIncluded: ifStated(flag),
    /** Suited to wheelchairs and the elderly. */
    accessible: ifStated(flag),
    roomSharing: ifStated(z.enum(roomSharings)),
    meals,
    /** In the order of the trip. */
    stays: z.array(stay).max(MAX_STAYS).optional(),
    /** The first entry is day 1. */
    itinerary: z.array(itineraryDay).max(MAX_TRIP_DAYS).optional(),
  }),
  visa: z.object({
    visaKind: ifStated(z.enum(visaKinds)),
    processingDays: ifStated(count(1, 90)),
    validityDays: ifStated(count(1, 730)),
    multipleEntry: ifStated(flag),
  }),
  hotel: z.object({
    stars: ifStated(stars),
    beds: ifStated(count(1, 12)),
    meals,
    amenities: setOf(amenities).optional(),
    ...whereabouts,
  }),
  transport: z.object({
    routeFrom: ifStated(line(80)),
    routeTo: ifStated(line(80)),
    /** The checkout then asks for the flight. */
    airportPickup: ifStated(flag),
    vehicle: ifStated(z.enum(vehicles)),
    capacity: ifStated(count(1, 500)),
  }),
  guide: z.object({
    languages: setOf(guideLanguages).optional(),
    groupSize: ifStated(count(1, 200)),
    hours: ifStated(count(1, 240)),
  }),
  extra: z.object({
    contents: z.array(line(100)).max(30).optional(),
    handover: ifStated(z.enum(handovers)),
  }),
} satisfies Record<Category, z.ZodObject>;

/** The facts of all categories side by side. An offering holds only those of its own. */
export const offeringFacts = z.object({
  ...categoryFacts.package.shape,
  ...categoryFacts.visa.shape,
  ...categoryFacts.hotel.shape,
  ...categoryFacts.transport.shape,
  ...categoryFacts.guide.shape,
  ...categoryFacts.extra.shape,
});
export type OfferingFacts = z.output<typeof offeringFacts>;
