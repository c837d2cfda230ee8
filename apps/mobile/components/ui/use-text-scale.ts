import { useWindowDimensions } from 'react-native';
import { useDeviceSettings } from '@/stores/device-settings';

const STACKS_FROM_ENLARGEMENT = 1.3;

/** The app's own text size setting. React Native applies the device's on top of it. */
export function useTextScale(): number {
  return useDeviceSettings((settings) => settings.textScale);
}

/** How much larger than normal text is drawn, by the app's setting and the device's together. */
export function useEnlargement(): number {
  return useTextScale() * useWindowDimensions().fontScale;
}

/** True when things that stand side by side should stack instead. */
export function useLargeText(): boolean {
  return useEnlargement() >= STACKS_FROM_ENLARGEMENT;
}
