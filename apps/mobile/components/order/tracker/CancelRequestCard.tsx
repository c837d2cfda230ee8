import type { Order } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeclineRequestButton } from '@/components/order/orders/DeclineRequestButton';
import { PolicyAsBought } from '@/components/order/orders/PolicyAsBought';
import { Quote } from '@/components/order/orders/Quote';
import { Card, ProgressSteps, Text } from '@/components/ui';
import { formatMoment } from '@/lib/dates';

export function CancelRequestCard({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('tracker', { keyPrefix: 'request' });
  if (!order.cancelRequest) return null;
  const { state, reason, answer, createdAt } = order.cancelRequest;
  const open = state === 'open';
  const steps = [t('steps.sent'), t('steps.review'), t(`steps.${state}`)];
  return (
    <Card variant={open ? 'outlined' : 'hairline'} gap="md">
      <Text variant="heading" level={2}>
        {t('title')}
      </Text>
      <ProgressSteps label={t('title')} names={steps} total={steps.length} done={steps.length - Number(open)} />
      {open &&
        (order.relation === 'admin' ? <PolicyAsBought order={order} /> : <Text variant="small">{t('open')}</Text>)}
      {reason ? <Quote from={t('reason', { when: formatMoment(createdAt) })} text={reason} /> : null}
      {answer ? <Quote from={t('answer')} text={answer} /> : null}
      {open && order.relation === 'admin' && <DeclineRequestButton order={order} />}
    </Card>
  );
}
