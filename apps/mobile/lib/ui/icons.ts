import type Ionicons from '@expo/vector-icons/Ionicons';
import { faBookQuran } from '@fortawesome/free-solid-svg-icons/faBookQuran';
import { faHandsPraying } from '@fortawesome/free-solid-svg-icons/faHandsPraying';
import { faKaaba } from '@fortawesome/free-solid-svg-icons/faKaaba';
import { faMosque } from '@fortawesome/free-solid-svg-icons/faMosque';
import { faPassport } from '@fortawesome/free-solid-svg-icons/faPassport';
import { faPersonPraying } from '@fortawesome/free-solid-svg-icons/faPersonPraying';

// Ionicons has nothing for the pilgrimage itself. As outlines, these six spare the app 700 kB of Font Awesome's fonts.
export const pilgrimageIcons = {
  kaaba: faKaaba,
  mosque: faMosque,
  'book-quran': faBookQuran,
  'person-praying': faPersonPraying,
  'hands-praying': faHandsPraying,
  passport: faPassport,
};
export type PilgrimageIcon = keyof typeof pilgrimageIcons;

export type IconName = keyof typeof Ionicons.glyphMap | PilgrimageIcon;
