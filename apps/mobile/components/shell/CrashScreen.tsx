import type { ErrorBoundaryProps } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, KitProvider } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { reportCrash } from '@/lib/shell/crash-reports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation('shell');
  const { serverLink } = useServices();
  useEffect(() => void reportCrash(serverLink, 'render', error), [serverLink, error]);
  return (
    <KitProvider>
      <Column grow justify="center" ground="paper" role="main" onLayout={hide}>
        <EmptyState
          icon="alert-circle"
          title={t('crash.title')}
          body={t('crash.body')}
          action={{ label: t('crash.retry'), onPress: () => void retry() }}
        />
      </Column>
    </KitProvider>
  );
}
