import type { Order } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { OfferingPicture } from '@/components/browse/catalog/OfferingPicture';
import { useLargeText } from '@/components/ui';

/** A thumbnail that gives its room to the words when text is enlarged. */
export function OrderPicture({
  order,
}: {
  order: Pick<Order, 'offeringId' | 'category' | 'photo'>;
}): ReactElement | null {
  if (useLargeText()) return null;
  return (
    <OfferingPicture
      offeringId={order.offeringId}
      category={order.category}
      photo={order.photo}
      size={sizes.thumbnail}
    />
  );
}
