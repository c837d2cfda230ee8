import type { Language } from '@sesafar/rules';
import { createSavedStore } from './saved-store';

interface DeviceSettings {
  /** `null` follows the device. */
  language: Language | null;
  /** Multiplies the device's own text size. */
  textScale: number;
  /** Random, and made when it is first needed. The server knows by it that this device has signed in before. */
  deviceKey: string | null;
}

/** What belongs to the device, whoever is signed in. */
export const useDeviceSettings = createSavedStore<DeviceSettings>(() => 'device-settings', 1, {
  language: null,
  textScale: 1,
  deviceKey: null,
});
