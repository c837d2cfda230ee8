import type { Order } from '@sesafar/contract';
import { isActive } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';
import { whenOnline } from '@/lib/when-online';
import { MoveDepartureSheet } from './MoveDepartureSheet';

/** An admin's way to a departure is any order on it. */
export function MoveDepartureChip({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('departureChanges');
  const [moving, setMoving] = useState(false);
  if (order.daily || !isActive(order.status)) return null;
  return (
    <>
      <Chip icon="calendar" label={t('move.whole')} onPress={whenOnline(() => setMoving(true))} />
      {moving && <MoveDepartureSheet slotId={order.slotId} from={order} onClose={() => setMoving(false)} />}
    </>
  );
}
