import Ionicons from '@expo/vector-icons/Ionicons';
import { type IconSize, iconSizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { pilgrimageIcons, type IconName, type PilgrimageIcon } from '@/lib/ui/icons';
import { type Tone, toneColors } from './tones';
import { useEnlargement } from './use-text-scale';

export type { IconName };

function isPilgrimageIcon(name: IconName): name is PilgrimageIcon {
  return name in pilgrimageIcons;
}

const LARGEST_SCALE = 1.5;

interface IconProps {
  name: IconName;
  size?: IconSize;
  tone?: Tone;
  /** It stands in a line of text, and is enlarged with it. */
  inline?: boolean;
}

/** Always decorative: the text or the control around it carries the name. */
export function Icon({ name, size = 'md', tone = 'plain', inline }: IconProps): ReactElement {
  const scale = Math.min(useEnlargement(), inline ? LARGEST_SCALE : 1);
  const side = iconSizes[size] * Math.max(1, scale);
  if (!isPilgrimageIcon(name)) return <Ionicons name={name} size={side} color={toneColors[tone]} aria-hidden />;
  const [width, height, , , outline] = pilgrimageIcons[name].icon;
  return (
    <View aria-hidden>
      <Svg width={side} height={side} viewBox={`0 0 ${width} ${height}`}>
        <Path d={String(outline)} fill={toneColors[tone]} />
      </Svg>
    </View>
  );
}
