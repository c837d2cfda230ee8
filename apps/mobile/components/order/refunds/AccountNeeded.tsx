import type { Refund } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Row } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { RefundAccountButton } from './RefundAccountButton';

/** Shows only to the payer, and only while the refund waits for their bank account. */
export function AccountNeeded({ refund }: { refund: Refund }): ReactElement | null {
  const { t } = useTranslation(['tracker', 'orders']);
  const userId = useUser()?.id;
  if (refund.state !== 'needs_account' || refund.payerId !== userId) return null;
  return (
    <Notice tone="waiting" icon="business" title={t('orders:next.bankAccount')} body={t('bank.needed')}>
      <Row paddingY="xs">
        <RefundAccountButton refund={refund} />
      </Row>
    </Notice>
  );
}
