import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/account/TabPage';
import { CatalogBand } from '@/components/browse/catalog/CatalogBand';
import { CatalogList } from '@/components/browse/catalog/CatalogList';
import { useFoldOnScroll } from '@/components/browse/catalog/Folding';
import { IconButton } from '@/components/ui';
import { useOfferings } from '@/hooks/browse/use-catalog';
import { useCatalogView } from '@/hooks/browse/use-catalog-view';
import { toCatalogQuery } from '@/lib/browse/catalog-link';

export default function CatalogScreen(): ReactElement {
  const { t } = useTranslation(['catalog', 'saved']);
  const controls = useCatalogView();
  const offerings = useOfferings(toCatalogQuery(controls.view));
  // Another search or filter is another list, which starts at its top.
  const listKey = JSON.stringify(controls.view);
  const { folded, onScroll } = useFoldOnScroll(listKey);
  const band = useMemo(() => <CatalogBand {...controls} folded={folded} />, [controls, folded]);
  return (
    <TabPage
      title={t('title')}
      scroll={false}
      query={offerings}
      actions={<IconButton icon="heart-outline" label={t('saved:title')} onPress={() => router.push('/saved')} />}
      band={band}
    >
      <CatalogList key={listKey} {...controls} offerings={offerings} onScroll={onScroll} />
    </TabPage>
  );
}
