import type { Partner } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stars } from '@/components/browse/catalog/Rating';
import { NoReviews, ReviewCard } from '@/components/browse/offering/Reviews';
import { ConsoleHeading, ConsolePage } from '@/components/console/ConsolePage';
import { Banner, Button, PagedList, Row } from '@/components/ui';
import { usePartnerPage, usePartnerReviews } from '@/hooks/browse/use-catalog';
import { formatRating } from '@/lib/figures';

export function ReviewsReceived({ partner: { id } }: { partner: Partner }): ReactElement {
  const { t } = useTranslation(['partner', 'catalog']);
  const { rating = 0, reviewCount = 0 } = usePartnerPage(id).data ?? {};
  const reviews = usePartnerReviews(id);
  const title = t('sections.reviews');
  const header = (
    <>
      <ConsoleHeading title={title} />
      {reviewCount > 0 && (
        <Banner
          icon="star"
          title={t('catalog:rated', { rating: formatRating(rating) })}
          body={t('reviews.summary', { count: reviewCount })}
        >
          <Row wrap justify="between">
            <Stars rating={rating} />
            <Button variant="link" label={t('reviews.publicPage')} onPress={() => router.push(`/partners/${id}`)} />
          </Row>
        </Banner>
      )}
    </>
  );
  return (
    <ConsolePage title={title} query={reviews} scroll={false}>
      <PagedList
        query={reviews}
        header={header}
        minItemWidth={widths.listPane}
        empty={<NoReviews />}
        renderItem={(review) => <ReviewCard review={review} withOffering />}
      />
    </ConsolePage>
  );
}
