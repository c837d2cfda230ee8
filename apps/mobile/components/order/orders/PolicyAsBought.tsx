import type { Order } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Quote } from './Quote';

export function PolicyAsBought({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['tracker', 'checkout']);
  return <Quote from={t('details.policy')} text={order.policyNote || t('checkout:noPolicy')} />;
}
