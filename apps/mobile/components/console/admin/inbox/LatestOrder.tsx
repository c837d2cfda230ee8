import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStrip } from '@/components/support/conversation/OrderStrip';
import { useAdminList } from '@/hooks/console/admin/use-admin';

/** A question that names no order is most often about this one. */
export function LatestOrder({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation('inbox');
  const latest = useAdminList('findOrders', { userId, limit: 1 }).data?.items[0];
  if (!latest) return null;
  return (
    <OrderStrip
      about={{ orderId: latest.id, order: { code: latest.code, title: t('latestOrder', { title: latest.title }) } }}
    />
  );
}
