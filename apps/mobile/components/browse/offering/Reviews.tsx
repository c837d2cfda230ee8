import type { Offering, Review } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stars, starSteps } from '@/components/browse/catalog/Rating';
import { ReportButton } from '@/components/browse/reports/ReportButton';
import {
  Avatar,
  Card,
  CardList,
  Column,
  EmptyState,
  ListRow,
  Loaded,
  ProgressBar,
  Row,
  Section,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useOfferingReviews } from '@/hooks/browse/use-catalog';
import { formatMonth } from '@/lib/dates';
import { formatNumber, formatRating } from '@/lib/figures';

const REVIEWS_SHOWN = 3;

export function ReviewCard({ review, withOffering }: { review: Review; withOffering?: boolean }): ReactElement {
  const { t } = useTranslation('offering');
  return (
    <Card>
      <Row gap="md">
        <Avatar name={review.authorName} />
        <Column grow gap="xxs">
          <Text variant="label">{review.authorName || t('reviews.formerPilgrim')}</Text>
          <Row wrap>
            <Stars rating={review.stars} />
            <Text variant="caption" tone="muted">
              {formatMonth(review.createdAt)}
            </Text>
          </Row>
        </Column>
        <ReportButton subject={{ kind: 'review', subjectId: review.id }} />
      </Row>
      {review.text ? <Text variant="small">{review.text}</Text> : null}
      {withOffering && (
        <Text variant="caption" tone="muted">
          {review.offeringTitle}
        </Text>
      )}
    </Card>
  );
}

export function RatingSummary({ rating, starCounts }: { rating: number; starCounts: readonly number[] }): ReactElement {
  const { t } = useTranslation(['offering', 'catalog']);
  const total = starCounts.reduce((sum, count) => sum + count, 0);
  return (
    <Card variant="pale">
      <Row gap="xl">
        <Column gap="xxs" align="center" paddingX="sm">
          <Text variant="hero">{formatRating(rating)}</Text>
          <Stars rating={rating} />
          <Text variant="caption" tone="muted">
            {t('reviews.count', { count: total })}
          </Text>
        </Column>
        <Column grow gap="xxs">
          {[...starSteps].reverse().map((stars) => {
            const count = starCounts[stars - 1] ?? 0;
            return (
              <Row key={stars}>
                <Text variant="caption">{stars}</Text>
                <Column grow>
                  <ProgressBar label={t('catalog:rated', { rating: stars })} fraction={count / Math.max(1, total)} />
                </Column>
                <Text variant="caption" tone="muted" style={styles.count}>
                  {formatNumber(count)}
                </Text>
              </Row>
            );
          })}
        </Column>
      </Row>
    </Card>
  );
}

export function NoReviews(): ReactElement {
  const { t } = useTranslation('offering', { keyPrefix: 'reviews' });
  return <EmptyState icon="star-outline" title={t('none')} body={t('who')} />;
}

function LatestReviews({ offering }: { offering: Offering }): ReactElement {
  return (
    <Loaded query={useOfferingReviews(offering.id)} skeleton={<SkeletonRows count={REVIEWS_SHOWN} />}>
      {({ items, starCounts }) => (
        <>
          <RatingSummary rating={offering.rating} starCounts={starCounts} />
          {items.slice(0, REVIEWS_SHOWN).map((review) => (
            <ReviewCard key={review.id} review={review} />
          ))}
        </>
      )}
    </Loaded>
  );
}

export function Reviews({ offering }: { offering: Offering }): ReactElement {
  const { t } = useTranslation('offering', { keyPrefix: 'reviews' });
  if (offering.reviewCount === 0) {
    return (
      <Section title={t('title')}>
        <CardList>
          <ListRow icon="star-outline" title={t('none')} subtitle={t('who')} />
        </CardList>
      </Section>
    );
  }
  const seeAll = { label: t('seeAll'), onPress: () => router.push(`/offerings/${offering.id}/reviews`) };
  return (
    <Section title={t('title')} hint={t('who')} action={offering.reviewCount > REVIEWS_SHOWN ? seeAll : undefined}>
      <LatestReviews offering={offering} />
    </Section>
  );
}

const styles = StyleSheet.create({ count: { minWidth: sizes.pill } });
