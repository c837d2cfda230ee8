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
  metres: number;
  bearingDegrees: number;
}

export interface Surroundings {
  city: City;
  /** What distances are measured from, when it is not the user. From Indonesia, every place would be equally far. */
  centre?: Landmark;
  /** Nearest first. */
  places: SightedLandmark[];
}

/** The places of the chosen city, or else of the one that the user is nearest to. */
export function surroundings(here: Position | undefined, chosen?: City): Surroundings {
  const nearby = here && nearestWithin(ON_THE_TRIP_METRES, here, centres)?.city;
  const city = chosen ?? nearby ?? 'makkah';
  const [centre] = landmarks[city];
  const from = nearby ? here : centre.position;
  const places = landmarks[city]
    .map((place) => ({
      ...place,
      metres: distanceMetres(from, place.position),
      bearingDegrees: bearingDegrees(from, place.position),
    }))
    .sort((a, b) => a.metres - b.metres);
  return { city, places, centre: nearby ? undefined : centre };
}
