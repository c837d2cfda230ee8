import { KAABA, PROPHETS_MOSQUE, type Position } from './geo';
import type { City } from './vocabulary';

/** The holy mosque that distances in a city are measured to. */
export function mosqueOf(city: City): Position {
  return city === 'madinah' ? PROPHETS_MOSQUE : KAABA;
}
