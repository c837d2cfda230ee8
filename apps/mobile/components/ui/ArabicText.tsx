import scheherazade from '@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf';
import { fonts, typeScale } from '@sesafar/design-tokens';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';
import { useTextScale } from './use-text-scale';

/** Right-to-left text in Scheherazade New, which loads when first needed. `zoom` is a reader's own size setting. */
export function ArabicText({ zoom = 1, style, ...rest }: Omit<TextProps, 'variant'> & { zoom?: number }): ReactElement {
  const [loaded] = useFonts({ [fonts.arabic]: scheherazade });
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
