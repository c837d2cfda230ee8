import { offeringViews } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingPicture } from '@/components/browse/catalog/OfferingPicture';
import { NarrowedTo } from '@/components/console/admin/AccountLinks';
import { ConsoleList } from '@/components/console/ConsoleList';
import { ItemCard } from '@/components/console/ItemCard';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { Row, SearchField, Tag, Text } from '@/components/ui';
import { useAdminList, useQueues } from '@/hooks/console/admin/use-admin';
import { withCount } from '@/lib/console/admin/admin-words';
import { OfferingReview } from './OfferingReview';

export function Offerings({ title, tabs }: { title: string; tabs: ReactNode }): ReactElement {
  const { t } = useTranslation('moderation');
  const flagged = useQueues().data?.flagged;
  const { partner } = useLocalSearchParams<{ partner?: string }>();
  const [view = 'published', setView] = useLinkedChoice('show', offeringViews);
  const [q, search] = useSearch();
  const filters = (
    <>
      {tabs}
      <SearchField label={t('offerings.search')} {...search} />
      <ViewChips
        views={offeringViews}
        labelOf={(name) => withCount(t(`offerings.views.${name}`), name === 'flagged' && flagged)}
        value={view}
        onChange={setView}
      />
      <NarrowedTo partner={partner} />
    </>
  );
  return (
    <ConsoleList
      title={title}
      detailTitle={t('offerings.one')}
      icon="pricetags"
      query={useAdminList('listModeratedOfferings', { view, q, partnerId: partner })}
      filters={filters}
      searched={q}
      empty={t('offerings.empty', { returnObjects: true })}
      renderItem={({ id, category, photos, ...offering }, choice) => (
        <ItemCard
          {...choice}
          title={offering.title}
          caption={offering.partnerName}
          leading={<OfferingPicture offeringId={id} category={category} photo={photos[0]} size={sizes.thumbnail} />}
        >
          <Row wrap justify="between">
            <Text variant="label">{formatRupiah(offering.priceIdr)}</Text>
            {offering.flagged && <Tag tone="waiting" icon="flag" label={t('offerings.views.flagged')} />}
          </Row>
        </ItemCard>
      )}
      renderDetail={(id) => <OfferingReview id={id} />}
    />
  );
}
