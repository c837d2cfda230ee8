import type { Order } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { describeFees } from '@/lib/browse/term-words';
import { Quote } from './Quote';

export function PolicyAsBought({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['tracker', 'checkout']);
  const tiers = describeFees(order.cancelFees, { today: useSaleDay() }).map(({ when, fee }) => `${when}: ${fee}`);
  const policy = [...tiers, order.policyNote].filter(Boolean).join('\n');
  return <Quote from={t('details.policy')} text={policy || t('checkout:noPolicy')} />;
}
