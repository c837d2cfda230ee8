import { colors, type IconSize, radii, sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { CornerBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { useOnOlive } from './OnOlive';
import type { Tone } from './tones';
import { useDimming } from './use-dimming';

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
  const [pressProps, dimmed] = useDimming();
  return (
    <PaperIconButton
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...pressProps}
      icon={() => (
        <>
          <Icon name={icon} size={size} tone={disabled ? 'disabled' : ink} />
          {count > 0 && <CornerBadge count={count} />}
        </>
      )}
      containerColor={grounds[variant]}
      borderless={false}
      hitSlop={0}
      style={[styles.disc, dimmed]}
      contentStyle={styles.target}
    />
  );
}

const aroundDisc = (sizes.target - sizes.disc) / 2;

const styles = StyleSheet.create({
  disc: { width: sizes.disc, height: sizes.disc, margin: aroundDisc, borderRadius: radii.round, overflow: 'visible' },
  target: { width: sizes.target, height: sizes.target, margin: -aroundDisc, borderRadius: radii.round },
});
