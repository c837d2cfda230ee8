import type { Order } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useShare } from '@/hooks/use-share';
import { formatDateRange } from '@/lib/dates';
import { progressTitle } from '@/lib/order/order-words';

export function ShareOrderButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracker');
  const share = useShare();
  const { id, code, title } = order;
  const summary = t('shareText', {
    title,
    code,
    dates: formatDateRange(order.startDate, order.endDate),
    status: progressTitle(order),
  });
  return <IconButton icon="share-social-outline" label={t('share')} onPress={() => share(summary, `/orders/${id}`)} />;
}
