import { space, typeScale } from '@sesafar/design-tokens';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { arabicFont } from '@/lib/ui/arabic-font';
import { Text, type TextProps } from './Text';
import { useEnlargement } from './use-text-scale';

/** The Quran's longest word, and how far its stacked marks reach out of their line. */
const LONGEST_WORD_EMS = 5.1;
const OVERHANG_EMS = 0.2;
const PAGE_AND_CARD_MARGINS = 4 * space.lg;

/** Right-to-left text in Scheherazade New, which loads when first needed. `zoom` is a reader's own size setting. */
export function ArabicText({ zoom = 1, style, ...rest }: Omit<TextProps, 'variant'> & { zoom?: number }): ReactElement {
  const [loaded] = useFonts(arabicFont);
  const { arabic } = typeScale;
  // Any larger, and a word could be broken across two lines.
  const largest = (useWindowDimensions().width - PAGE_AND_CARD_MARGINS) / LONGEST_WORD_EMS;
  const fontSize = Math.min(arabic.fontSize * zoom * useEnlargement(), largest);
  const size = {
    fontSize,
    lineHeight: (fontSize * arabic.lineHeight) / arabic.fontSize,
    paddingVertical: fontSize * OVERHANG_EMS,
  };
  return (
    <Text
      variant={loaded ? 'arabic' : 'body'}
      align="right"
      allowFontScaling={false}
      accessibilityLanguage="ar"
      {...rest}
      style={[styles.arabic, size, style]}
    />
  );
}

const styles = StyleSheet.create({ arabic: { writingDirection: 'rtl' } });
