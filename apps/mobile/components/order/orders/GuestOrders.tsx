import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/account/TabPage';
import { EmptyState } from '@/components/ui';

export function GuestOrders(): ReactElement {
  const { t } = useTranslation(['orders', 'dashboard']);
  const signIn = (): void => router.push({ pathname: '/welcome', params: { next: '/orders' } });
  return (
    <TabPage title={t('title')} worksOffline>
      <EmptyState
        icon="receipt-outline"
        title={t('guest.title')}
        body={t('guest.body')}
        action={{ label: t('dashboard:guest.signIn'), onPress: signIn }}
      />
    </TabPage>
  );
}
