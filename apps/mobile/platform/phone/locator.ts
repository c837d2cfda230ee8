import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { FIX_GOOD_FOR_MS, FIX_WITHIN_MS, type LocationPermission, type Locator } from '../types/locator';

const GOOD_FIX_METRES = 200;

function toPermission({ granted, status }: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return status === Location.PermissionStatus.DENIED ? 'denied' : 'unasked';
}

function freshFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position in time')), FIX_WITHIN_MS);
    // A lower accuracy asks the network, which a pilgrim abroad may not have.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

const position: Locator['position'] = async () => {
  const recent = await Location.getLastKnownPositionAsync({
    maxAge: FIX_GOOD_FOR_MS,
    requiredAccuracy: GOOD_FIX_METRES,
  });
  const { coords } = recent ?? (await freshFix());
  return { lat: coords.latitude, lng: coords.longitude };
};

export function createLocator(): Locator {
  let reply: LocationPermission = 'unasked';
  return {
    async permission() {
      const permission = toPermission(await Location.getForegroundPermissionsAsync());
      // On Android an "Only this time" that has run out reads exactly as a refusal, and only asking tells them apart.
      return Platform.OS === 'android' && permission === 'denied' && reply !== 'denied' ? 'unasked' : permission;
    },
    async askPermission() {
      reply = toPermission(await Location.requestForegroundPermissionsAsync());
      return reply;
    },
    position,
    openSettings: () => Linking.openSettings(),
  };
}
