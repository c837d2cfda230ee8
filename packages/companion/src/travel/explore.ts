import { bearingDegrees, cities, distanceMetres, type City, type Position } from '@sesafar/rules';
import { nearestWithin } from '../places/place';
import { jeddah } from './jeddah';
import type { Landmark, Landmarks } from './landmark';
import { madinah } from './madinah';
import { makkah } from './makkah';

const landmarks: Record<City, Landmarks> = { makkah, madinah, jeddah };
const centres = cities.map((city) => ({ city, ...landmarks[city][0].position }));

/** Covers the road between the two holy cities. */
const ON_THE_TRIP_METRES = 250_000;

export interface SightedLandmark extends Landmark {
  /** Only for a place whose position is known. */
  away?: { metres: number; bearingDegrees: number };
}

export interface Surroundings {
  city: City;
  /** What distances are measured from, when it is not the user. From Indonesia, every place would be equally far. */
  centre?: Landmark;
  /** Nearest first. */
  places: SightedLandmark[];
}

const cityNear = (position?: Position | null): City | undefined =>
  position ? nearestWithin(ON_THE_TRIP_METRES, position, centres)?.city : undefined;

/** The places of the city that was asked for, or else of the one chosen for Umrah Mode, or else of the nearest. */
export function surroundings(here: Position | undefined, asked?: City, chosen?: Position | null): Surroundings {
  const nearby = here && cityNear(here);
  const city = asked ?? cityNear(chosen) ?? nearby ?? 'makkah';
  const [centre] = landmarks[city];
  const from = nearby ? here : centre.position;
  const places = landmarks[city]
    .map((place) => ({
      ...place,
      away: place.position && {
        metres: distanceMetres(from, place.position),
        bearingDegrees: bearingDegrees(from, place.position),
      },
    }))
    .sort((a, b) => (a.away?.metres ?? Number.MAX_VALUE) - (b.away?.metres ?? Number.MAX_VALUE));
  return { city, places, centre: nearby ? undefined : centre };
}
