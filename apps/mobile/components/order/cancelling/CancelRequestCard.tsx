import type { Order } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PolicyAsBought } from '@/components/order/orders/PolicyAsBought';
import { Quote } from '@/components/order/orders/Quote';
import { Card, CardList, FactRow, ProgressSteps, ReasonButton, Text } from '@/components/ui';
import { useOrderChange } from '@/hooks/order/use-orders';
import { formatMoment } from '@/lib/dates';
import { LetterRow } from './LetterRow';

export function CancelRequestCard({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('tracker', { keyPrefix: 'request' });
  const decline = useOrderChange('declineCancellation');
  if (!order.cancelRequest) return null;
  const { id: requestId, state, reason, answer, createdAt, travellerIds, feeIdr, hasLetter } = order.cancelRequest;
  const open = state === 'open';
  const decides = open && order.relation === 'admin';
  const title = t(travellerIds ? 'partTitle' : 'title');
  const steps = [t('steps.sent'), t('steps.review'), t(`steps.${state}`)];
  const names = [...order.travellers, ...order.withdrawn].flatMap(({ id, name }) =>
    travellerIds?.includes(id) ? name : [],
  );
  const fixedIdr = open ? feeIdr : null;
  return (
    <Card variant={open ? 'outlined' : 'hairline'} gap="md">
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <ProgressSteps label={title} names={steps} total={steps.length} done={steps.length - Number(open)} />
      {open && (decides ? <PolicyAsBought order={order} /> : <Text variant="small">{t('open')}</Text>)}
      {(names.length > 0 || fixedIdr !== null || hasLetter) && (
        <CardList>
          {names.length > 0 && <FactRow label={t('who')} value={names.join(', ')} />}
          {fixedIdr !== null && <FactRow label={t('fee')} value={formatRupiah(fixedIdr)} />}
          {hasLetter && <LetterRow id={order.id} requestId={requestId} />}
        </CardList>
      )}
      {reason ? <Quote from={t('reason', { when: formatMoment(createdAt) })} text={reason} /> : null}
      {answer ? <Quote from={t('answer')} text={answer} /> : null}
      {decides && (
        <ReasonButton
          key={requestId}
          small
          variant="outline"
          {...t('decline', { returnObjects: true })}
          onConfirm={(note) => decline.mutateAsync({ id: order.id, note, requestId })}
        />
      )}
    </Card>
  );
}
