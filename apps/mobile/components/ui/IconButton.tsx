import { colors, type IconSize, radii, sizes, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useOnOlive } from './OnOlive';
import { shortCount } from './Tag';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

const grounds = { plain: colors.clear, cream: colors.cream, white: colors.white, solid: colors.olive };

interface IconButtonProps {
  icon: IconName;
  /** Its name for screen readers. Put the count in it too. */
  label: string;
  onPress: () => void;
  count?: number;
  variant?: keyof typeof grounds;
  tone?: Tone;
  size?: IconSize;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  count = 0,
  variant = 'plain',
  tone,
  size = 'lg',
  disabled,
}: IconButtonProps): ReactElement {
  const onOlive = useOnOlive();
  const light = variant === 'solid' || (variant === 'plain' && onOlive);
  const ink = tone ?? (light ? 'inverse' : 'plain');
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.target}>
      <View style={[styles.face, { backgroundColor: grounds[variant] }]}>
        <Icon name={icon} size={size} tone={disabled ? 'disabled' : ink} />
      </View>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="caption" strong maxScale={1}>
            {shortCount(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round } as const;

const styles = StyleSheet.create({
  target: { ...centred, width: sizes.target, height: sizes.target },
  face: { ...centred, width: sizes.disc, height: sizes.disc },
  count: {
    ...centred,
    position: 'absolute',
    top: space.xxs,
    right: 0,
    minWidth: sizes.badge,
    height: sizes.badge,
    paddingHorizontal: space.xs,
    backgroundColor: colors.cream,
  },
});
