import type { Order } from '@sesafar/contract';
import { isActive, isCommitted, MINUTE_MS } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BeforeAndNow } from '@/components/order/orders/BeforeAndNow';
import { Quote } from '@/components/order/orders/Quote';
import { Button, Card, IconText, Notice, Row } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDateRange, formatMoment } from '@/lib/dates';
import { freeCancelEnd } from '@/lib/order/leaving';

/** What the partner has changed on the departure since this order was placed: its dates, or its hotels and itinerary. */
export function DepartureNews({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('tracker', { keyPrefix: 'departure' });
  const freeUntil = freeCancelEnd(order, useServerNow(MINUTE_MS));
  const { id, status, history } = order;
  if (!isActive(status)) return null;
  const moves = history.filter(({ kind }) => kind === 'reschedule');
  const [booked, reason] = [moves[0]?.from, moves.at(-1)?.note];
  const revision = history.filter(({ kind }) => kind === 'revise_terms').at(-1);
  return (
    <>
      {booked && status !== 'in_progress' && (
        <Card variant="outlined">
          <Notice flat tone="waiting" title={t('moved')} />
          <BeforeAndNow
            before={[formatDateRange(booked.startDate, booked.endDate)]}
            now={[formatDateRange(order.startDate, order.endDate)]}
          />
          {reason ? <Quote from={t('reason')} text={reason} /> : null}
          {freeUntil && isCommitted(status) && (
            <IconText icon="refresh-circle" variant="small" tone="good">
              {t('freeUntil', { when: formatMoment(freeUntil) })}
            </IconText>
          )}
        </Card>
      )}
      {revision && (
        <Notice tone="waiting" icon="bed" title={t('revised')} body={revision.note}>
          <Row paddingY="xs">
            <Button small variant="outline" label={t('compare')} onPress={() => router.push(`/orders/${id}/booked`)} />
          </Row>
        </Notice>
      )}
    </>
  );
}
