import { type IconSize, iconSizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { type Tone, toneColors } from './tones';

export function Spinner({ size = 'md', tone = 'olive' }: { size?: IconSize; tone?: Tone }): ReactElement {
  const { t } = useTranslation('kit');
  return <ActivityIndicator aria-label={t('loading')} size={iconSizes[size]} color={toneColors[tone]} />;
}
