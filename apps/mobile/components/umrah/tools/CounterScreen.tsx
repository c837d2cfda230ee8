import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageProps } from '@/components/ui';
import { Bundled } from '@/components/ui';
import { useTravelGuide } from '@/hooks/umrah/use-travel-facts';
import { DhikrCounter } from './DhikrCounter';

export function CounterScreen(): ReactElement {
  const { t } = useTranslation('tools');
  const page: PageProps = { title: t('counter.title'), back: '/umrah/tools', worksOffline: true };
  return (
    <Bundled query={useTravelGuide()} page={page}>
      {({ commonDhikr }) => <DhikrCounter sayings={commonDhikr} page={page} />}
    </Bundled>
  );
}
