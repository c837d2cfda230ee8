import scheherazade from '@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf';
import { fonts } from '@sesafar/design-tokens';
import { loadAsync } from 'expo-font';

export const arabicFont = { [fonts.arabic]: scheherazade };

/** For a list that must know its rows' true heights before it scrolls to one. */
export function loadArabicFont(): Promise<void> {
  return loadAsync(arabicFont);
}
