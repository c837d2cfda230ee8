import type { Order } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { MINUTE_MS, slotIsWindow } from '@sesafar/rules';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Grid, Icon, Pulse, Rail, SkeletonRows, useWide } from '@/components/ui';
import { useShownOrders } from '@/hooks/use-order-list';
import { useServerNow } from '@/hooks/use-server-now';
import { useIsBooker } from '@/hooks/use-session';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { byUrgency } from '@/lib/order/order-sorting';
import { describeWait } from '@/lib/order/order-words';
import { OrderCard } from './OrderCard';

const CARDS_ON_A_DESK = 3;

/** The query around them renders again at each change of tab, which they need not follow. */
const Cards = memo(function Cards({ orders }: { orders: readonly Order[] }): ReactElement {
  const { t } = useTranslation('orders');
  const nowMs = useServerNow(MINUTE_MS);
  const wide = useWide();

  function countdown({ category, startDate }: Order): string | undefined {
    const wait = describeWait(startDate, nowMs);
    if (!wait || slotIsWindow(category)) return undefined;
    return dotted(t(category === 'package' ? 'leaves' : 'starts', { day: formatDay(startDate) }), wait);
  }

  const cards = [...orders]
    .sort(byUrgency)
    .map((order) => (
      <OrderCard
        key={order.id}
        fill
        order={order}
        caption={countdown(order)}
        trailing={<Icon name="chevron-forward" size="sm" />}
      />
    ));
  // One row however many there are, so that the rest of Home stays in view. The next card peeks in.
  if (cards.length === 1) return <Column>{cards}</Column>;
  if (!wide) return <Rail itemWidth={widths.listPane}>{cards}</Rail>;
  return (
    <Column gap="sm">
      <Grid maxColumns={Math.min(cards.length, CARDS_ON_A_DESK)}>{cards.slice(0, CARDS_ON_A_DESK)}</Grid>
      {cards.length > CARDS_ON_A_DESK && (
        <Button variant="link" label={t('allActive')} onPress={() => router.navigate('/orders?tab=active')} />
      )}
    </Column>
  );
});

/** Home's cards. A guest, or someone with no active order, gets the fallback. */
export function ActiveOrders({ fallback }: { fallback: ReactNode }): ReactNode {
  const books = useIsBooker();
  const { data, isLoading } = useShownOrders('active', books);
  if (isLoading)
    return (
      <Pulse>
        <SkeletonRows picture count={1} />
      </Pulse>
    );
  return books && data?.items.length ? <Cards orders={data.items} /> : fallback;
}
