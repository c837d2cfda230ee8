import type { Position } from '@sesafar/rules';
import { Linking, Platform } from 'react-native';
import { toast } from '@/stores/toasts';
import { i18n } from './i18n';

function open(link: string): void {
  Linking.openURL(link).catch(() => toast(i18n.t('location.noMapsApp', { ns: 'offering' }), { tone: 'wrong' }));
}

/** For a place whose position is not known. */
export function searchInMaps(name: string): void {
  const query = encodeURIComponent(name);
  open(
    Platform.select({
      android: `geo:0,0?q=${query}`,
      ios: `https://maps.apple.com/?q=${query}`,
      default: `https://www.google.com/maps/search/?api=1&query=${query}`,
    }),
  );
}

/** Drops a named pin in the device's own maps app, or in a new tab of a browser. */
export function openInMaps({ lat, lng }: Position, name: string): void {
  const point = `${lat},${lng}`;
  // Android ends the label at the first bracket, which encodeURIComponent leaves as it is.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const link = Platform.select({
    android: `geo:${point}?q=${point}(${label})`,
    ios: `https://maps.apple.com/?ll=${point}&q=${label}`,
    default: `https://www.google.com/maps/search/?api=1&query=${point}`,
  });
  open(link);
}
