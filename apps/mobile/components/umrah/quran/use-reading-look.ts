import { colors } from '@sesafar/design-tokens';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { Tone } from '@/components/ui';
import { useLocalPrefs } from '@/stores/local-prefs';

/** The Quran at 100% is this much larger than other Arabic, since a halting reader must see every mark. */
const QURAN_ZOOM = 1.25;
const SPACE_BEFORE_SIGN = / (?=[\u06d6-\u06dc\u06e9])/g;

interface ReadingLook {
  zoom: number;
  ground: 'paper' | 'black';
  ink: Tone;
  faintInk: Tone;
  /** Over a card's own look. */
  card?: ViewStyle;
  markedCard?: ViewStyle;
  /** Behind the words of a marked ayah. */
  highlight: string;
}

const nightCards = StyleSheet.create({
  card: { backgroundColor: colors.black, borderColor: colors.olive },
  markedCard: { backgroundColor: colors.text, borderColor: colors.gold },
});
const day = { ground: 'paper', ink: 'plain', faintInk: 'muted', highlight: colors.cream } as const;
const night = { ground: 'black', ink: 'cream', faintInk: 'disabled', highlight: colors.text, ...nightCards } as const;

export function useReadingLook(): ReadingLook {
  const zoom = QURAN_ZOOM * useLocalPrefs((prefs) => prefs.arabicZoom);
  return { zoom, ...(useLocalPrefs((prefs) => prefs.nightPage) ? night : day) };
}

/** A pause sign belongs to the word before it, and must not start the next line. */
export function withSignsAttached(arabic: string): string {
  return arabic.replace(SPACE_BEFORE_SIGN, '\u00a0');
}
