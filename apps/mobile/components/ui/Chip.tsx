import { colors, opacities, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useOnOlive } from './OnOlive';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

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
      <View style={[styles.pill, selected ? chosen : resting, rest.disabled && styles.disabled]}>
        {icon && <Icon inline name={icon} size="xs" tone={ink} />}
        <Text variant="label" tone={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Something in force, such as a filter, that a press takes away. */
export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation('kit');
  return (
    <Touchable aria-label={t('remove', { label })} onPress={onRemove} style={styles.target}>
      <View style={styles.removable}>
        <Text variant="caption" strong tone="inverse">
          {label}
        </Text>
        <Icon inline name="close" size="xs" tone="inverse" />
      </View>
    </Touchable>
  );
}

const face = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: space.xs,
  paddingVertical: space.xs,
} as const;

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingVertical: (sizes.target - sizes.pill) / 2,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  pill: {
    ...face,
    minHeight: sizes.pill,
    paddingHorizontal: space.md,
    borderRadius: radii.round,
    borderWidth: strokes.hairline,
    borderColor: colors.olive,
    backgroundColor: colors.white,
  },
  chosen: { backgroundColor: colors.olive },
  onBand: { backgroundColor: colors.oliveLight, borderColor: colors.oliveLight },
  chosenOnBand: { borderColor: colors.white },
  disabled: { opacity: opacities.faded },
  removable: { ...face, paddingHorizontal: space.sm, borderRadius: radii.tag, backgroundColor: colors.olive },
});
