import type { HistoryEntry, Order } from '@sesafar/contract';
import { isBuyer } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Quote } from '@/components/order/orders/Quote';
import { CardList, type IconName, ListRow, Section } from '@/components/ui';
import { describeHistory } from '@/lib/order/history-words';
import { actorName } from '@/lib/order/timeline-steps';

const SHOWN_AT_FIRST = 3;

const icons: Record<HistoryEntry['kind'], IconName> = {
  pay_part: 'card',
  request_cancel: 'hand-left',
  decline_cancel: 'shield-checkmark',
  withdraw: 'person-remove',
  credit: 'arrow-undo',
  remind_due: 'notifications',
  extend: 'time',
  reschedule: 'calendar',
  revise_terms: 'bed',
  accept_traveller: 'person',
};

/** What has happened to the order without changing its status, newest first. */
export function OrderHistory({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('tracker');
  const [expanded, setExpanded] = useState(false);
  const listsPayments = isBuyer(order.relation) || order.relation === 'admin';
  const entries = order.history.filter(({ kind }) => kind !== 'pay_part' || !listsPayments).reverse();
  if (entries.length === 0) return null;
  const whole = expanded || entries.length <= SHOWN_AT_FIRST;
  return (
    <Section
      title={t('history.title')}
      action={whole ? undefined : { label: t('showAll', { count: entries.length }), onPress: () => setExpanded(true) }}
    >
      <CardList>
        {entries.slice(0, whole ? undefined : SHOWN_AT_FIRST).map((entry) => (
          <ListRow key={order.history.indexOf(entry)} icon={icons[entry.kind]} {...describeHistory(order, entry)}>
            {entry.note ? (
              <Quote from={t('timeline.noteFrom', { actor: actorName(order, entry) })} text={entry.note} />
            ) : null}
          </ListRow>
        ))}
      </CardList>
    </Section>
  );
}
