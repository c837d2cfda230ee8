import { bearingDegrees, compassPoint, distanceMetres, MINUTE_MS, type Position } from '@sesafar/rules';
import { useTranslation } from 'react-i18next';
import { useOnScreen } from '@/hooks/use-on-screen';
import { formatDistance } from '@/lib/figures';
import { type DeviceLocation, useDeviceLocation } from './use-place';

/** Nearer than this, the error in a position outweighs the direction. */
const ARRIVED_METRES = 50;

interface Way {
  location: DeviceLocation;
  position?: Position;
  /** 350 m north-east of you */
  words?: string;
  bearing?: number;
}

/** From the device to a hotel, where the positions of both are known. */
export function useWayTo({ lat, lng }: Partial<Position>, everyMs = MINUTE_MS): Way {
  const { t } = useTranslation(['lostCard', 'offering']);
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const location = useDeviceLocation(useOnScreen() && position ? everyMs : undefined);
  if (!position || !location.here) return { location, position };

  const metres = distanceMetres(location.here, position);
  if (metres <= ARRIVED_METRES) return { location, position, words: t('way.arrived') };
  const bearing = bearingDegrees(location.here, position);
  const direction = t(`offering:location.directions.${compassPoint(bearing)}`);
  return { location, position, bearing, words: t('way.away', { distance: formatDistance(metres), direction }) };
}
