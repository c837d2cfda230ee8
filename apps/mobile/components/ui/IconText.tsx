import { typeScale } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text, type TextProps } from './Text';
import type { Tone } from './tones';
import { useEnlargement } from './use-text-scale';

interface IconTextProps extends TextProps {
  icon: IconName;
  iconTone?: Tone;
}

/** Text led by a small icon. Left alone, it is a muted footnote. */
export function IconText({
  icon,
  variant = 'caption',
  tone = 'muted',
  iconTone = tone,
  ...rest
}: IconTextProps): ReactElement {
  const footnote = variant === 'caption';
  const firstLine = { height: typeScale[variant].lineHeight * useEnlargement() };
  return (
    <Row gap={footnote ? 'xs' : 'sm'} align="start" justify={rest.align === 'center' ? 'center' : 'start'} shrink>
      <Column justify="center" style={firstLine}>
        <Icon name={icon} size={footnote ? 'xs' : 'sm'} inline tone={iconTone} />
      </Column>
      <Text variant={variant} tone={tone} {...rest} />
    </Row>
  );
}
