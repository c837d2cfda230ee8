import type { Refund } from '@sesafar/contract';
import { formatRupiah, type RefundState } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Row, type Signal, Tag, Text } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { RefundAccountButton } from './RefundAccountButton';

const tones: Record<RefundState, Signal> = {
  pending: 'waiting',
  needs_account: 'wrong',
  to_transfer: 'waiting',
  sent: 'good',
};

export function RefundStateTag({ state }: { state: RefundState }): ReactElement {
  const { t } = useTranslation('tracker');
  return <Tag label={t(`money.refundStates.${state}`)} tone={tones[state]} />;
}

/** A row of a `CardList`. */
export function RefundRow({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'money' });
  const { state, reason, bankAccount: account, transferRef } = refund;
  const isPayer = useUser()?.id === refund.payerId;
  const particulars = [
    reason !== 'order_ended' && t(`reasons.${reason}`),
    account && dotted(account.bankName, account.accountNo, account.accountName),
    transferRef && t('transferRef', { reference: transferRef }),
  ].filter(Boolean);
  return (
    <ListRow
      icon="arrow-undo"
      title={formatRupiah(refund.amountIdr)}
      subtitle={dotted(t('refund'), formatMoment(refund.sentAt ?? refund.createdAt))}
      trailing={<RefundStateTag state={state} />}
    >
      {particulars.length > 0 && (
        <Row>
          <Text variant="caption" tone="muted" grow>
            {particulars.join('\n')}
          </Text>
          {isPayer && state === 'to_transfer' && <RefundAccountButton refund={refund} />}
        </Row>
      )}
    </ListRow>
  );
}
