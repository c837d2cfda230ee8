import { useEffect } from 'react';
import { watchClock } from '@/hooks/use-now';
import { checkDeviceZone, useDeviceZone } from '@/lib/device-zone';
import { rewordScreens } from '@/lib/i18n';

/** Keeps every time on screen in the zone that the device is in now. Android tells expo-localization of no change. */
export function useFollowZone(): void {
  useEffect(() => useDeviceZone.subscribe(rewordScreens), []);
  useEffect(() => {
    checkDeviceZone();
    return watchClock(checkDeviceZone);
  }, []);
}
