import type { Order } from '@sesafar/contract';
import { formatPhone, orderSteps } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, FactRow } from '@/components/ui';
import { call } from '@/lib/call';
import { formatClock, formatDay } from '@/lib/dates';

/** Where and when the driver or the guide finds the party. */
export function MeetingCard({
  order: { meeting, relation, startDate, status },
}: {
  order: Order;
}): ReactElement | null {
  const { t } = useTranslation('checkout', { keyPrefix: 'meeting' });
  const calledOff = !orderSteps.includes(status) && relation !== 'admin';
  if (!meeting || calledOff) return null;
  const { place, time, flightNo, phone } = meeting;
  return (
    <CardList variant="pale">
      {place ? <FactRow label={t('place')} value={place} /> : null}
      {time ? (
        <FactRow label={t('time')} value={t('localTime', { day: formatDay(startDate), time: formatClock(time) })} />
      ) : null}
      {flightNo ? <FactRow label={t('flightNo')} value={flightNo} /> : null}
      {phone ? (
        <FactRow
          label={t('phone')}
          value={
            relation === 'partner' ? (
              <Button variant="link" icon="call" label={formatPhone(phone)} onPress={() => call(phone)} />
            ) : (
              formatPhone(phone)
            )
          }
        />
      ) : null}
    </CardList>
  );
}
