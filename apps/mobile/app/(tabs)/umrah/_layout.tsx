import { router, Slot } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/account/TabPage';
import { IconButton } from '@/components/ui';
import { HubTabs } from '@/components/umrah/HubTabs';

/** Only the open tab is mounted, so leaving one stops its compass or its sound. Each tab scrolls by itself. */
export default function UmrahLayout(): ReactElement {
  const { t } = useTranslation(['umrah', 'prayer']);
  return (
    <TabPage
      worksOffline
      scroll={false}
      title={t('title')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('prayer:settings')}
          onPress={() => router.push('/prayer/settings')}
        />
      }
      band={<HubTabs />}
    >
      <Slot />
    </TabPage>
  );
}
