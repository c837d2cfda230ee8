import { colors, opacities, radii, type Radius, sizes, typeScale } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Motion } from './Motion';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  aspectRatio?: number;
  radius?: Radius;
}

/** A grey shape where content will be. Left alone, it is a line of text. */
export function Skeleton({
  width = '100%',
  height = typeScale.small.fontSize,
  aspectRatio,
  radius = 'tag',
}: SkeletonProps): ReactElement {
  return (
    <View
      style={[
        { width, borderRadius: radii[radius], backgroundColor: colors.rule },
        aspectRatio ? { aspectRatio } : { height },
      ]}
    />
  );
}

export function SkeletonText({ lines = 3 }: { lines?: number }): ReactElement {
  return (
    <Column gap="sm">
      {Array.from({ length: lines }, (_, line) => (
        <Skeleton key={line} width={line === lines - 1 ? '55%' : '100%'} />
      ))}
    </Column>
  );
}

/** Cards that each hold a disc, or a picture, and two lines. */
export function SkeletonRows({ count = 4, picture }: { count?: number; picture?: boolean }): ReactElement {
  const side = picture ? sizes.thumbnail : sizes.disc;
  return (
    <Column>
      {Array.from({ length: count }, (_, row) => (
        <Card key={row}>
          <Row gap="md">
            <Skeleton width={side} height={side} radius={picture ? 'control' : 'round'} />
            <Column grow>
              <SkeletonText lines={2} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

/** Makes a skeleton breathe, and tells screen readers that it is loading. */
export function Pulse({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('kit');
  return (
    <Motion
      accessible
      role="progressbar"
      aria-label={t('loading')}
      from={{ opacity: opacities.faded }}
      to={{ opacity: 1 }}
      repeats
    >
      <Column gap="lg">{children}</Column>
    </Motion>
  );
}
