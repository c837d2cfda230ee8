import * as Location from 'expo-location';
import { Linking } from 'react-native';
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

export const locator: Locator = {
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  askPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  async position() {
    const recent = await Location.getLastKnownPositionAsync({
      maxAge: FIX_GOOD_FOR_MS,
      requiredAccuracy: GOOD_FIX_METRES,
    });
    const { coords } = recent ?? (await freshFix());
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openSettings: () => Linking.openSettings(),
};
