import type { OfferingCard as Listed } from '@sesafar/contract';
import { memo, type ReactElement, useCallback } from 'react';
import type { ScrollViewProps } from 'react-native';
import { PagedList } from '@/components/ui';
import type { CatalogControls } from '@/hooks/browse/use-catalog-view';
import type { ApiList } from '@/hooks/use-api';
import { NoOfferings } from './NoOfferings';
import { OfferingCard, OfferingCardsSkeleton, useCardWidth } from './OfferingCard';
import { ResultsBar } from './ResultsBar';
import { SearchNotes } from './SearchNotes';
import { StaySearch } from './StaySearch';

// Each page that is fetched in mid-scroll draws the list again twice.
const Results = memo(ResultsBar);
const Nights = memo(StaySearch);

interface CatalogListProps extends CatalogControls, Pick<ScrollViewProps, 'onScroll'> {
  offerings: ApiList<'listOfferings'>;
}

export function CatalogList({ offerings, onScroll, ...controls }: CatalogListProps): ReactElement {
  const { category, q, date, dateTo } = controls.view;
  const renderCard = useCallback(
    (offering: Listed) => <OfferingCard offering={offering} date={date} dateTo={dateTo} />,
    [date, dateTo],
  );
  return (
    <PagedList
      query={offerings}
      minItemWidth={useCardWidth()}
      onScroll={onScroll}
      header={
        <>
          {category === 'hotel' && <Nights {...controls} />}
          <Results {...controls} total={offerings.data?.total} />
          {q && offerings.data ? <SearchNotes {...controls} found={offerings.data} /> : null}
        </>
      }
      skeleton={<OfferingCardsSkeleton />}
      empty={<NoOfferings {...controls} />}
      renderItem={renderCard}
    />
  );
}
