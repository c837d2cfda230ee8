import { fontWeights, typeScale, type TypeVariant } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { stylesOf } from './styles-of';
import { type Tone, toneColors } from './tones';
import { useTextScale } from './use-text-scale';

/** Large type is easy to read already. Enlarged by more points than this, its words would break on a small phone. */
const TITLE_GROWTH = 14;

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TypeVariant;
  tone?: Tone;
  strong?: boolean;
  underline?: boolean;
  align?: keyof typeof alignments;
  /** Takes the rest of a row. */
  grow?: boolean;
  /** Makes it a heading for screen readers. The page's title is level 1. */
  level?: 1 | 2 | 3;
  /** The most that it may be enlarged, for bars whose size is fixed. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  tone = 'plain',
  strong,
  underline,
  align,
  grow,
  level,
  maxScale,
  style,
  ...rest
}: TextProps): ReactElement {
  const type = typeScale[variant];
  const limit = maxScale ?? (type.fontSize > typeScale.body.fontSize ? 1 + TITLE_GROWTH / type.fontSize : undefined);
  const textScale = useTextScale();
  // Android holds the letters to the limit but not their line height, so text that reaches it is sized here.
  const held = Platform.OS === 'android' && limit !== undefined && textScale * PixelRatio.getFontScale() > limit;
  const scale = held ? limit : Math.min(textScale, limit ?? Infinity);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      allowFontScaling={!held}
      maxFontSizeMultiplier={limit && limit / scale}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        'fontFamily' in type && styles.unhinted,
        tones[tone],
        scale !== 1 && { fontSize: type.fontSize * scale, lineHeight: type.lineHeight * scale },
        align && alignments[align],
        strong && styles.strong,
        underline && styles.underline,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const variants = stylesOf(typeScale, (type) => ({ ...type }));
const tones = stylesOf(toneColors, (color) => ({ color }));
const alignments = stylesOf(
  { left: 'left', center: 'center', right: 'right', justify: 'justify' } as const,
  (textAlign) => ({ textAlign }),
);
const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0, textAlign: 'left', writingDirection: 'ltr' },
  // A browser's hinting joins the dot of Fahkwang's i to its stem.
  unhinted: { ...Platform.select<object>({ web: { textRendering: 'geometricPrecision' } }) },
  strong: { fontWeight: fontWeights.strong },
  underline: { textDecorationLine: 'underline' },
  grow: { flex: 1 },
});
