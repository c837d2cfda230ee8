import scheherazade from '@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf';
import { fonts, typeScale } from '@sesafar/design-tokens';
import { loadAsync, useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';
import { useTextScale } from './use-text-scale';

const arabicFont = { [fonts.arabic]: scheherazade };

/** For a list that must know its rows' true heights before it scrolls to one. */
export function loadArabicFont(): Promise<void> {
  return loadAsync(arabicFont);
}

/** Right-to-left text in Scheherazade New, which loads when first needed. `zoom` is a reader's own size setting. */
export function ArabicText({ zoom = 1, style, ...rest }: Omit<TextProps, 'variant'> & { zoom?: number }): ReactElement {
  const [loaded] = useFonts(arabicFont);
  const scale = zoom * useTextScale();
  const size = { fontSize: typeScale.arabic.fontSize * scale, lineHeight: typeScale.arabic.lineHeight * scale };
  return (
    <Text
      variant={loaded ? 'arabic' : 'body'}
      align="right"
      accessibilityLanguage="ar"
      {...rest}
      style={[styles.arabic, size, style]}
    />
  );
}

const styles = StyleSheet.create({ arabic: { writingDirection: 'rtl' } });
