import { colors, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { stylesOf } from './styles-of';
import { Text } from './Text';
import type { Tone } from './tones';
import { useDimming } from './use-dimming';

/** What Paper puts at the left of a compact button's icon. */
const ICON_MARGIN = 8;

const looks = {
  primary: { ground: colors.olive, edge: colors.olive, ink: 'inverse' },
  featured: { ground: colors.olive, edge: colors.gold, ink: 'inverse' },
  danger: { ground: colors.wrong, edge: colors.wrong, ink: 'inverse' },
  outline: { ground: colors.white, edge: colors.olive, ink: 'plain' },
  dangerOutline: { ground: colors.white, edge: colors.wrong, ink: 'wrong' },
  link: { ground: colors.clear, edge: colors.clear, ink: 'plain' },
  plain: { ground: colors.clear, edge: colors.clear, ink: 'plain' },
} as const satisfies Record<string, { ground: string; edge: string; ink: Tone }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `featured` is gold-edged: one to a screen. `link` is underlined, and `plain` is bare text. */
  variant?: keyof typeof looks;
  icon?: IconName;
  small?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Takes the room left in a row. */
  grow?: boolean;
  /** A fuller name for screen readers, where a list repeats one label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  small,
  busy,
  disabled,
  grow,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const [pressProps, dimmed] = useDimming();
  const bare = variant === 'link' || variant === 'plain';
  const compact = bare || small;
  const ink = disabled ? 'muted' : looks[variant].ink;
  const titled = variant === 'featured' && !small;
  const size = compact ? 'label' : 'body';
  const words = (
    <View style={[styles.words, compact && styles.compactWords]}>
      {busy ? (
        <Spinner tone={ink} size="sm" />
      ) : (
        icon && <Icon inline name={icon} tone={ink} size={compact ? 'sm' : 'md'} />
      )}
      <Text
        variant={titled ? 'heading' : size}
        strong={!titled}
        tone={ink}
        underline={variant === 'link'}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  return (
    <PaperButton
      compact
      mode="contained"
      accessibilityLabel={accessibilityLabel}
      aria-busy={busy}
      disabled={Boolean(disabled) || busy}
      onPress={() => onPress()}
      {...pressProps}
      // Paper cuts its label at one line. In the icon's place, the words can wrap.
      icon={() => words}
      labelStyle={styles.unused}
      style={[styles.target, compact && styles.compactTarget, grow && styles.grow, dimmed]}
      contentStyle={[
        styles.face,
        faces[variant],
        compact && styles.compactFace,
        bare ? styles.bare : disabled && styles.disabled,
      ]}
    >
      {null}
    </PaperButton>
  );
}

const aroundPill = (sizes.target - sizes.pill) / 2;

const faces = stylesOf(looks, ({ ground, edge }) => ({ backgroundColor: ground, borderColor: edge }));
const styles = StyleSheet.create({
  target: {
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.clear,
  },
  compactTarget: { marginVertical: -aroundPill },
  grow: { flexGrow: 1, flexShrink: 1 },
  face: {
    minHeight: sizes.target,
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: strokes.outline,
  },
  compactFace: { minHeight: sizes.pill, marginVertical: aroundPill, paddingHorizontal: space.md },
  bare: { paddingHorizontal: 0, borderWidth: 0 },
  disabled: { backgroundColor: colors.rule, borderColor: colors.rule },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginLeft: -ICON_MARGIN,
  },
  // Yoga would take a text's 100% from Paper's box, which is narrower by that margin, and break the last letter off.
  label: { maxWidth: null },
  compactWords: { gap: space.xs },
  unused: { display: 'none' },
});
