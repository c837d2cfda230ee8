import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useRefunds } from '@/hooks/order/use-refunds';

export function RefundNotice(): ReactElement | null {
  const { t } = useTranslation('dashboard', { keyPrefix: 'refund' });
  const waiting = useRefunds().data?.items.filter(({ state }) => state === 'needs_account') ?? [];
  if (waiting.length === 0) return null;
  const amount = formatRupiah(waiting.reduce((sum, { amountIdr }) => sum + amountIdr, 0));
  return (
    <Notice
      tone="waiting"
      icon="business"
      title={t('title')}
      body={t('body', { amount })}
      action={{ label: t('action'), onPress: () => router.push('/refunds') }}
    />
  );
}
