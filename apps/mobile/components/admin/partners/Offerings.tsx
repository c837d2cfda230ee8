import { offeringViews } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingPicture } from '@/components/catalog/OfferingPicture';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ChoiceChips, Row, SearchField, Tag, Text } from '@/components/ui';
import { useAdminList, useQueues } from '@/hooks/use-admin';
import { withCount } from '@/lib/admin-words';
import { NarrowedTo } from '../AccountLinks';
import { AdminSplit, ItemCard } from '../AdminSplit';
import { OfferingReview } from './OfferingReview';

export function Offerings({ title, tabs }: { title: string; tabs: ReactNode }): ReactElement {
  const { t } = useTranslation(['moderation', 'admin']);
  const flagged = useQueues().data?.flagged;
  const { partner } = useLocalSearchParams<{ partner?: string }>();
  const [view = 'published', setView] = useLinkedChoice('show', offeringViews);
  const [q, search] = useSearch();
  const filters = (
    <>
      {tabs}
      <SearchField label={t('offerings.search')} {...search} />
      <ChoiceChips
        label={t('admin:show')}
        options={offeringViews.map((value) => ({
          value,
          label: withCount(t(`offerings.views.${value}`), value === 'flagged' && flagged),
        }))}
        value={view}
        onChange={setView}
      />
      <NarrowedTo partner={partner} />
    </>
  );
  return (
    <AdminSplit
      title={title}
      detailTitle={t('offerings.one')}
      icon="pricetags"
      query={useAdminList('listModeratedOfferings', { view, q, partnerId: partner })}
      filters={filters}
      searching={Boolean(q)}
      empty={t('offerings.empty', { returnObjects: true })}
      placeholder={t('offerings.choose', { returnObjects: true })}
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
