import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoReviews, RatingSummary, ReviewCard } from '@/components/browse/offering/Reviews';
import { Page, PagedList, Section } from '@/components/ui';
import { useOffering, useOfferingReviews } from '@/hooks/browse/use-catalog';

export default function ReviewsScreen(): ReactElement {
  const { t } = useTranslation('offering');
  const { id } = useLocalSearchParams<{ id: string }>();
  const offering = useOffering(id).data;
  const reviews = useOfferingReviews(id);
  const header = offering && (
    <Section title={offering.title}>
      {offering.reviewCount > 0 && reviews.data && (
        <RatingSummary rating={offering.rating} starCounts={reviews.data.starCounts} />
      )}
    </Section>
  );
  return (
    <Page title={t('reviews.title')} back={`/offerings/${id}`} scroll={false} query={reviews}>
      <PagedList
        query={reviews}
        header={header}
        empty={<NoReviews />}
        renderItem={(review) => <ReviewCard review={review} />}
      />
    </Page>
  );
}
