import type { Position } from './geo';
import { asciiDigits } from './typed-text';

const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
// A map's link names its pin with `!3d…!4d…`, and only the middle of the view after `@`.
const IN_LINK = [new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`), new RegExp(`[@=:/]${DECIMAL}(?:,|%2C)[+ ]?${DECIMAL}`, 'i')];

const FIGURE = String.raw`\d{1,3}(?:[.,]\d+)?`;
// Indonesian writes north and east as LU and BT.
const ANGLE = String.raw`(-?\d{1,3}[.,]\d+|\d{1,3}(?=\s*°))(?:\s*°(?:\s*(${FIGURE})\s*['′’](?:\s*(${FIGURE})\s*["″”])?)?)?(?:\s*(?:[NE]|LU|BT))?`;
const PAIR = new RegExp(String.raw`^\(?${ANGLE}[\s,;]+${ANGLE}\)?$`, 'i');

function degrees(parts: (string | undefined)[]): number {
  const sum = parts.reduce((total, part = '0', place) => total + Number(part.replace(',', '.')) / 60 ** place, 0);
  return Number(sum.toFixed(6));
}

/** Reads a place north and east of zero as people paste it: "21.4225, 39.8262", with decimal commas, in degrees and minutes, or as a map's link. */
export function parsePosition(typed: string): Position | undefined {
  const text = asciiDigits(typed).trim();
  const match = /^(https?|geo):/i.test(text) ? IN_LINK.map((form) => form.exec(text)).find(Boolean) : PAIR.exec(text);
  if (!match) return undefined;
  const parts = match.slice(1);
  const [lat, lng] = [degrees(parts.slice(0, parts.length / 2)), degrees(parts.slice(parts.length / 2))];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}
