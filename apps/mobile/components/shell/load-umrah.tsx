import { type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled } from '@/components/ui';
import { useBundled } from '@/hooks/use-bundled';
import type { ScreenName } from './umrah-screens';

/** A browser fetches Umrah Mode when it first opens, or reads it from what the service worker has saved. */
function UmrahScreen({ name, inHub }: { name: ScreenName; inHub?: boolean }): ReactElement {
  const { t } = useTranslation('umrah');
  const loaded = useBundled(['umrah-screens'], () => import('./umrah-screens'));
  return (
    <Bundled padded query={loaded} page={inHub ? undefined : { title: t('title'), back: '/umrah' }}>
      {({ Screen }) => <Screen name={name} />}
    </Bundled>
  );
}

export function umrahTab(name: ScreenName): ComponentType {
  return () => <UmrahScreen inHub name={name} />;
}

export function umrahScreen(name: ScreenName): ComponentType {
  return () => <UmrahScreen name={name} />;
}
