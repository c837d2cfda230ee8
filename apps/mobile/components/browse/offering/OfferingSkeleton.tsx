import { sizes, typeScale } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { Column, Row, Skeleton, SkeletonRows, SkeletonText, useWide } from '@/components/ui';
import { GALLERY_RATIO } from './Gallery';

export function OfferingSkeleton(): ReactElement {
  const wide = useWide();
  const Frame = wide ? Row : Column;
  return (
    <Frame gap={wide ? 'xxl' : 'lg'} align="stretch">
      <Column grow={wide}>
        <Skeleton aspectRatio={GALLERY_RATIO} radius="banner" />
      </Column>
      <Column grow={wide} gap="lg">
        <Skeleton width="80%" height={typeScale.title.lineHeight} />
        <SkeletonRows count={1} />
        <Row>
          {[1, 2, 3].map((date) => (
            <Column key={date} grow>
              <Skeleton height={sizes.thumbnail} radius="control" />
            </Column>
          ))}
        </Row>
        <SkeletonText lines={5} />
      </Column>
    </Frame>
  );
}
