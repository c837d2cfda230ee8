import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useOrders } from '@/hooks/use-order-list';
import { useDocuments } from '@/hooks/use-party';

/** What saving another name, sex or birth date will set off for this traveller, if anything. */
export function ChangeWarning({ travellerId }: { travellerId: string }): ReactElement | null {
  const { t } = useTranslation('traveller', { keyPrefix: 'change' });
  const verified = useDocuments().data?.some((each) => each.travellerId === travellerId && each.state === 'verified');
  const booked = useOrders('active').data?.items.some(
    ({ status, travellerIds }) => status !== 'awaiting_payment' && travellerIds.includes(travellerId),
  );
  const effects = [verified && t('documents'), booked && t('orders')].filter(Boolean);
  return effects.length > 0 ? <Notice tone="waiting" body={effects.join(' ')} /> : null;
}
