import { loadTowns, type NamedPlace } from '@sesafar/companion';
import { MINUTE_MS } from '@sesafar/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { useDeviceZone } from '@/lib/device-zone';
import type { Locator } from '@/platform/types/locator';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';

const TRUSTED_FOR_MS = 5 * MINUTE_MS;

interface Fix {
  /** `unavailable`: allowed, but location is switched off or there is no signal. */
  status: 'searching' | 'found' | 'unasked' | 'denied' | 'unavailable';
  /** Only when found. */
  here?: NamedPlace;
}

export interface DeviceLocation extends Fix {
  busy: boolean;
  /** Asks for permission if need be, and looks again. Call it from a press. */
  locate: () => void;
  /** The same, and gives up the chosen city, though only once the device is found. Answers whether it was. */
  follow: () => Promise<boolean>;
}

async function findDevice(locator: Locator): Promise<Fix> {
  try {
    const permission = await locator.permission();
    if (permission !== 'granted') return { status: permission };
    const [position, towns] = await Promise.all([locator.position(), loadTowns()]);
    const here = towns.placeAt(position);
    setPrefs({ devicePlace: here });
    return { status: 'found', here };
  } catch {
    return { status: 'unavailable' };
  }
}

/**
 * Where the device is, looked up when a screen opens, when the app comes back, in a new time zone
 * and every `everyMs`. It never raises the system's question by itself, and the position never leaves the device.
 */
export function useDeviceLocation(everyMs?: number): DeviceLocation {
  const { locator } = useServices();
  const fix = useQuery({
    queryKey: ['device', 'location', useDeviceZone()],
    queryFn: () => findDevice(locator),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: everyMs,
  });
  const asking = useMutation({
    async mutationFn() {
      await Promise.allSettled([locator.askPermission()]);
      return (await fix.refetch()).data?.status === 'found';
    },
  });
  async function follow(): Promise<boolean> {
    const { chosenPlace } = useLocalPrefs.getState();
    const found = await asking.mutateAsync();
    // A fix can take so long that the user chooses a city meanwhile.
    if (found && useLocalPrefs.getState().chosenPlace === chosenPlace) setPrefs({ chosenPlace: null });
    return found;
  }
  // The phone may have flown to another country since it was last looked at.
  const outdated = fix.isFetching && Date.now() - fix.dataUpdatedAt > TRUSTED_FOR_MS;
  return {
    status: 'searching',
    ...(!outdated && fix.data),
    busy: asking.isPending,
    locate: () => asking.mutate(),
    follow,
  };
}

/** The city that the user chose, or else where the device was last found. */
export function usePlace(): NamedPlace | null {
  useDeviceLocation();
  return useLocalPrefs((prefs) => prefs.chosenPlace ?? prefs.devicePlace);
}
