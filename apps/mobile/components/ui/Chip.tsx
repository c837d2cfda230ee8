import { colors, opacities, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { useOnOlive } from './OnOlive';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** What Paper puts around a chip's icon. */
const ICON_PADDING = { left: 8, vertical: 4 };

/**
 * Paper's chip, inside a `Touchable` that takes the press: by itself it is under 48 tall, and does not tell a browser
 * that it is chosen.
 */
function Face({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const words = <View style={styles.words}>{children}</View>;
  // Paper cuts its label at one line. A style undoes that in a browser, and on a phone the words go in the icon's place.
  const content = Platform.OS === 'web' ? { children: words } : { icon: () => words, children: null };
  return <PaperChip accessibilityRole="none" {...content} style={style} textStyle={styles.label} />;
}

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'onLayout' | 'disabled'> {
  label: string;
  icon?: IconName;
  /** Makes it a toggle. Without it, a chip is a button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'tab';
}

export function Chip({ label, icon, selected, role = 'checkbox', ...rest }: ChipProps): ReactElement {
  const onOlive = useOnOlive();
  const [resting, chosen] = onOlive ? [styles.onBand, styles.chosenOnBand] : [undefined, styles.chosen];
  const ink = onOlive === Boolean(selected) ? 'plain' : 'inverse';
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Touchable {...(selected !== undefined && { role, ...state })} {...rest} aria-label={label} style={styles.target}>
      <Face style={[styles.pill, selected ? chosen : resting, rest.disabled && styles.disabled]}>
        {icon && <Icon inline name={icon} size="xs" tone={ink} />}
        <Text variant="label" tone={ink}>
          {label}
        </Text>
      </Face>
    </Touchable>
  );
}

/** Something in force, such as a filter, that a press takes away. */
export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation('kit');
  return (
    <Touchable aria-label={t('remove', { label })} onPress={onRemove} style={styles.target}>
      <Face style={styles.removable}>
        <Text variant="caption" strong tone="inverse">
          {label}
        </Text>
        <Icon inline name="close" size="xs" tone="inverse" />
      </Face>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingVertical: (sizes.target - sizes.pill) / 2,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.control,
    pointerEvents: 'box-only',
  },
  label: {
    ...Platform.select<object>({ web: { display: 'flex', whiteSpace: 'normal' }, default: { display: 'none' } }),
    marginLeft: ICON_PADDING.left,
    marginRight: 0,
    marginVertical: ICON_PADDING.vertical,
  },
  words: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: sizes.target - 2 * (space.md + strokes.hairline),
  },
  pill: {
    // Paper lays a chip out as a row in a browser, and as a column on a phone.
    ...Platform.select<ViewStyle>({ web: { alignItems: 'center' }, default: { justifyContent: 'center' } }),
    minHeight: sizes.pill,
    paddingLeft: space.md - ICON_PADDING.left,
    paddingRight: space.md,
    borderRadius: radii.round,
    borderColor: colors.olive,
    backgroundColor: colors.white,
  },
  chosen: { backgroundColor: colors.olive },
  onBand: { backgroundColor: colors.oliveLight, borderColor: colors.oliveLight },
  chosenOnBand: { borderColor: colors.white },
  disabled: { opacity: opacities.faded },
  removable: { paddingRight: space.sm, borderWidth: 0, borderRadius: radii.tag, backgroundColor: colors.olive },
});
