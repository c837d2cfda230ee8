import type { Position } from '@sesafar/rules';
import highlands from '../../generated/highlands.json';
import { nearestWithin } from './place';

const towns = [...highlands.high, ...highlands.low];

/** Whether the nearest town lies in a region that Indonesia's ministry counts as highland. */
export function isInHighlands(position: Position): boolean {
  const town = nearestWithin(highlands.reachMetres, position, towns);
  return town !== undefined && highlands.high.includes(town);
}
