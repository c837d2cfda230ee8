import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferingCard as Listed } from '@sesafar/contract';
import { TabPage } from '@/components/account/TabPage';
import { CatalogBand } from '@/components/browse/catalog/CatalogBand';
import { useFoldOnScroll } from '@/components/browse/catalog/Folding';
import { NoOfferings } from '@/components/browse/catalog/NoOfferings';
import { OfferingCard, OfferingCardsSkeleton, useCardWidth } from '@/components/browse/catalog/OfferingCard';
import { ResultsBar } from '@/components/browse/catalog/ResultsBar';
import { SearchNotes } from '@/components/browse/catalog/SearchNotes';
import { StaySearch } from '@/components/browse/catalog/StaySearch';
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
  const { category, q, date, dateTo } = controls.view;
  const renderCard = useCallback(
    (offering: Listed) => <OfferingCard offering={offering} date={date} dateTo={dateTo} />,
    [date, dateTo],
  );
  const header = (
    <>
      {category === 'hotel' && <StaySearch {...controls} />}
      <ResultsBar {...controls} total={offerings.data?.total} />
      {q && offerings.data ? <SearchNotes {...controls} found={offerings.data} /> : null}
    </>
  );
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
        header={header}
        skeleton={<OfferingCardsSkeleton />}
        empty={<NoOfferings {...controls} />}
        renderItem={renderCard}
      />
    </TabPage>
  );
}
