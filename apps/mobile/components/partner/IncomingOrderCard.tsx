import type { Order } from '@sesafar/contract';
import { space } from '@sesafar/design-tokens';
import { HOUR_MS, MINUTE_MS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OrderActions } from '@/components/orders/OrderActions';
import { OrderCard } from '@/components/orders/OrderCard';
import { Column, IconText, Row, Tag } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { describeQuantity } from '@/lib/order-words';

const URGENT_HOURS = 6;

function TimeToAnswer({ answerBy }: { answerBy: string }): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'orders' });
  const leftMs = Math.max(0, Date.parse(answerBy) - useServerNow(MINUTE_MS));
  const hours = Math.floor(leftMs / HOUR_MS);
  const label = hours > 0 ? t('hoursLeft', { hours }) : t('minutesLeft', { minutes: Math.floor(leftMs / MINUTE_MS) });
  return <Tag icon="time-outline" label={label} tone={hours < URGENT_HOURS ? 'wrong' : 'waiting'} />;
}

interface IncomingOrderCardProps {
  order: Order;
  onPress: () => void;
  chosen?: boolean;
  /** With Reject and Accept on the card itself. */
  answerable?: boolean;
}

export function IncomingOrderCard({ order, answerable, ...card }: IncomingOrderCardProps): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'orders' });
  const lacking = order.documentProblems.length > 0;
  const ready = order.requiredDocs.length > 0 ? 'documentsReady' : 'noDocuments';
  const answer = order.status === 'paid' && order.answerBy && (
    <Column paddingX="md" style={styles.foot}>
      <Row wrap justify="between">
        <IconText icon={lacking ? 'alert-circle' : 'document-text-outline'} tone={lacking ? 'wrong' : 'muted'}>
          {t(lacking ? 'documentsLacking' : ready)}
        </IconText>
        <TimeToAnswer answerBy={order.answerBy} />
      </Row>
      {answerable && <OrderActions order={order} />}
    </Column>
  );
  return (
    <OrderCard
      {...card}
      order={order}
      caption={dotted(formatDay(order.startDate), describeQuantity(order), order.code)}
      footer={answer || undefined}
    />
  );
}

const styles = StyleSheet.create({ foot: { paddingBottom: space.md } });
