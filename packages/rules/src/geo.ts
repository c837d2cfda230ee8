export interface Position {
  lat: number;
  lng: number;
}

export const KAABA: Position = { lat: 21.4225, lng: 39.8262 };
export const PROPHETS_MOSQUE: Position = { lat: 24.4683, lng: 39.6108 };

const EARTH_RADIUS_METRES = 6_371_008.8;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function distanceMetres(from: Position, to: Position): number {
  const northward = Math.sin(radians(to.lat - from.lat) / 2);
  const eastward = Math.sin(radians(to.lng - from.lng) / 2);
  const haversine = northward ** 2 + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastward ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The great-circle bearing, clockwise from true north. */
export function bearingDegrees(from: Position, to: Position): number {
  const [fromLat, toLat, apart] = [radians(from.lat), radians(to.lat), radians(to.lng - from.lng)];
  const east = Math.sin(apart) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(apart);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

const compassPoints = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function compassPoint(degrees: number): (typeof compassPoints)[number] {
  return compassPoints[Math.round((degrees / 360) * compassPoints.length)] ?? 'n';
}
