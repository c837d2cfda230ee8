import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSwitch } from '@/components/auth/LanguageSwitch';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { ProfileSummary } from '@/components/dashboard/ProfileSummary';
import { TabPage } from '@/components/shell/TabPage';
import { CardList, ListRow } from '@/components/ui';

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <RequireAccount>
      <TabPage title={t('title')} ground="cream" width="reading" hero={<ProfileSummary />}>
        <CardList variant="outlined">
          <ListRow
            icon="receipt"
            title={t('orders')}
            subtitle={t('ordersHint')}
            onPress={() => router.navigate('/orders')}
          />
        </CardList>
        <SignOutButton />
        <LanguageSwitch />
      </TabPage>
    </RequireAccount>
  );
}
