import type { Position } from '@sesafar/rules';
import { Platform } from 'react-native';

interface Sensors {
  /** `lapsed` is an "Only this time" that has run out. */
  permission: 'undetermined' | 'granted' | 'denied' | 'lapsed';
  /** What the user replies when asked. */
  reply: 'granted' | 'denied';
  /** `null` is a phone that never gets a fix. */
  position: Position | null;
  hasMagnetometer: boolean;
  /** The system's, which JavaScript's own `Date` does not follow. */
  timeZone: string;
  /** These two are set for as long as the app listens. */
  onHeading?: (reading: { trueHeading: number; accuracy: number }) => void;
  onField?: (microtesla: { x: number; y: number; z: number }) => void;
}

const fresh = (): Sensors => ({
  permission: 'undetermined',
  reply: 'denied',
  position: null,
  hasMagnetometer: true,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
});

/** The phone that expo-location, expo-sensors and expo-localization would read. */
export const sensors = fresh();

export function resetSensors(): void {
  Object.assign(sensors, fresh());
}

function permission(): object {
  const lapsed = Platform.OS === 'android' ? 'denied' : 'undetermined';
  const status = sensors.permission === 'lapsed' ? lapsed : sensors.permission;
  return { status, granted: status === 'granted' };
}

function listen<Name extends 'onHeading' | 'onField'>(name: Name, listener: Sensors[Name]): { remove: () => void } {
  sensors[name] = listener;
  return { remove: () => void (sensors[name] = undefined) };
}

/** @public Stands in for expo-location. */
export const location = {
  Accuracy: { High: 4 },
  PermissionStatus: { DENIED: 'denied' },
  getForegroundPermissionsAsync: async () => permission(),
  async requestForegroundPermissionsAsync() {
    if (['undetermined', 'lapsed'].includes(sensors.permission)) sensors.permission = sensors.reply;
    return permission();
  },
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () =>
    new Promise((resolve) => {
      if (sensors.position) resolve({ coords: { latitude: sensors.position.lat, longitude: sensors.position.lng } });
    }),
  watchHeadingAsync: async (listener: Sensors['onHeading']) => listen('onHeading', listener),
};

/** @public Stands in for expo-sensors. */
export const motion = {
  Magnetometer: {
    isAvailableAsync: async () => sensors.hasMagnetometer,
    setUpdateInterval: () => undefined,
    addListener: (listener: Sensors['onField']) => listen('onField', listener),
  },
};
