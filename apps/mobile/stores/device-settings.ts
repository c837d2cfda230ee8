import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@sesafar/rules';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface DeviceSettings {
  /** `null` follows the device. */
  language: Language | null;
  /** Multiplies the device's own text size. */
  textScale: number;
}

/** What belongs to the device, whoever is signed in. */
export const useDeviceSettings = create<DeviceSettings>()(
  persist((): DeviceSettings => ({ language: null, textScale: 1 }), {
    name: 'device-settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
