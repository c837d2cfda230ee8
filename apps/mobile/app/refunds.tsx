import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { AccountNeeded } from '@/components/refunds/AccountNeeded';
import { RefundRow } from '@/components/refunds/RefundRow';
import { CardList, Column, EmptyState, Page, PagedList } from '@/components/ui';
import { useRefunds } from '@/hooks/use-refunds';

function Refunds(): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'refunds' });
  const refunds = useRefunds();
  return (
    <Page title={t('title')} back="/orders?tab=cancelled" scroll={false} query={refunds}>
      <PagedList
        query={refunds}
        empty={<EmptyState icon="arrow-undo-outline" title={t('empty.title')} body={t('empty.body')} />}
        renderItem={(refund) => (
          <Column key={refund.id} gap="sm">
            <CardList>
              <RefundRow
                refund={refund}
                onPress={refund.orderId ? () => router.push(`/orders/${refund.orderId}`) : undefined}
              />
            </CardList>
            <AccountNeeded refund={refund} />
          </Column>
        )}
      />
    </Page>
  );
}

export default function RefundsScreen(): ReactElement {
  return (
    <RequireAccount>
      <Refunds />
    </RequireAccount>
  );
}
