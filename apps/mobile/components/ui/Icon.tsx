import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import Ionicons from '@expo/vector-icons/Ionicons';
import { type IconSize, iconSizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { type Tone, toneColors } from './tones';
import { useEnlargement } from './use-text-scale';

// Ionicons has nothing for the pilgrimage itself.
const pilgrimageIcons = ['kaaba', 'mosque', 'book-quran', 'person-praying', 'hands-praying', 'passport'] as const;
type PilgrimageIcon = (typeof pilgrimageIcons)[number];

export type IconName = keyof typeof Ionicons.glyphMap | PilgrimageIcon;

function isPilgrimageIcon(name: IconName): name is PilgrimageIcon {
  return pilgrimageIcons.some((icon) => icon === name);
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
  const look = { size: iconSizes[size] * Math.max(1, scale), color: toneColors[tone], 'aria-hidden': true };
  return isPilgrimageIcon(name) ? <FontAwesome6 name={name} solid {...look} /> : <Ionicons name={name} {...look} />;
}
