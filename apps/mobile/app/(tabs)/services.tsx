import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/account/TabPage';
import { CatalogBand } from '@/components/browse/catalog/CatalogBand';
import { useFoldOnScroll } from '@/components/browse/catalog/Folding';
import { NoOfferings } from '@/components/browse/catalog/NoOfferings';
import { OfferingCard, OfferingCardsSkeleton, useCardWidth } from '@/components/browse/catalog/OfferingCard';
import { ResultsBar } from '@/components/browse/catalog/ResultsBar';
import { IconButton, PagedList } from '@/components/ui';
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
  return (
    <TabPage
      title={t('title')}
      scroll={false}
      query={offerings}
      actions={<IconButton icon="heart-outline" label={t('saved:title')} onPress={() => router.push('/saved')} />}
      band={<CatalogBand {...controls} folded={folded} />}
    >
      <PagedList
        key={listKey}
        query={offerings}
        minItemWidth={useCardWidth()}
        onScroll={onScroll}
        header={<ResultsBar {...controls} total={offerings.data?.total} />}
        skeleton={<OfferingCardsSkeleton />}
        empty={<NoOfferings {...controls} />}
        renderItem={(offering) => <OfferingCard offering={offering} />}
      />
    </TabPage>
  );
}
