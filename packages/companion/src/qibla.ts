import { bearingDegrees, distanceMetres, KAABA, type Position } from '@sesafar/rules';

/** Nearer than this, the error of a GPS fix swings the bearing by tens of degrees. */
const IN_SIGHT_METRES = 200;

/** Degrees clockwise from true north. */
export function qiblaBearing(from: Position): number {
  return bearingDegrees(from, KAABA);
}

export function isBesideKaaba(position: Position): boolean {
  return distanceMetres(position, KAABA) <= IN_SIGHT_METRES;
}

/** The short way from one direction to another, in degrees: to the right when positive. */
export function turnBetween(from: number, to: number): number {
  return ((((to - from) % 360) + 540) % 360) - 180;
}
