import zoneOnMap from '@photostructure/tz-lookup';
import type { Position } from '@sesafar/rules';
import { onOwnSideOfBorder } from './land-borders';
import { nearestWithin, type Place } from './place';

/** The zone map is coarse along coasts and borders. A town this near knows better. */
const SAME_ZONE_WITHIN_METRES = 25_000;

/** Where a zone ends along a meridian, the map and the nearest town can both be on the wrong side of it. */
const meridianBorders = [
  // The Bali Strait, between the ferry ports of Ketapang and Gilimanuk.
  { lng: 114.42, reachDegrees: 0.15, south: -8.4, north: -8.08, west: 'Asia/Jakarta', east: 'Asia/Makassar' },
  // New Guinea, north and south of the Fly River's bend.
  { lng: 141, reachDegrees: 0.6, south: -6.3, north: -2.3, west: 'Asia/Jayapura', east: 'Pacific/Port_Moresby' },
  { lng: 141.02, reachDegrees: 0.6, south: -9.2, north: -6.9, west: 'Asia/Jayapura', east: 'Pacific/Port_Moresby' },
];

export function zoneAt({ lat, lng }: Position, towns: readonly Place[]): string {
  const border = meridianBorders.find(
    (line) => lat > line.south && lat < line.north && Math.abs(lng - line.lng) < line.reachDegrees,
  );
  if (border) return lng < border.lng ? border.west : border.east;
  const town = nearestWithin(SAME_ZONE_WITHIN_METRES, { lat, lng }, towns);
  return onOwnSideOfBorder({ lat, lng }, town?.timeZone ?? zoneOnMap(lat, lng));
}
