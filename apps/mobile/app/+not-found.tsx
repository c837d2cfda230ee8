import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page } from '@/components/ui';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Page title={t('appName')}>
      <EmptyState
        icon="compass"
        title={t('notFound.title')}
        body={t('notFound.body')}
        action={{ label: t('goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
