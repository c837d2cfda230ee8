import { typeScale } from '@sesafar/design-tokens';
import { memo, type ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text, type TextProps } from './Text';
import type { Tone } from './tones';
import { useEnlargement } from './use-text-scale';

interface IconTextProps extends TextProps {
  icon: IconName;
  iconTone?: Tone;
}

type LeadProps = Required<Pick<IconTextProps, 'icon' | 'tone' | 'variant'>>;

/** In a list's reused row, the words change and the icon seldom does. */
const Lead = memo(function Lead({ icon, tone, variant }: LeadProps): ReactElement {
  const firstLine = { height: typeScale[variant].lineHeight * useEnlargement() };
  return (
    <Column justify="center" style={firstLine}>
      <Icon name={icon} size={variant === 'caption' ? 'xs' : 'sm'} inline tone={tone} />
    </Column>
  );
});

/** Text led by a small icon. Left alone, it is a muted footnote. */
export function IconText({
  icon,
  variant = 'caption',
  tone = 'muted',
  iconTone = tone,
  ...rest
}: IconTextProps): ReactElement {
  const footnote = variant === 'caption';
  return (
    <Row gap={footnote ? 'xs' : 'sm'} align="start" justify={rest.align === 'center' ? 'center' : 'start'} shrink>
      <Lead icon={icon} tone={iconTone} variant={variant} />
      <Text variant={variant} tone={tone} {...rest} />
    </Row>
  );
}
