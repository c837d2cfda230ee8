import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconText, Row } from '@/components/ui';
import { formatNumber, formatRating } from '@/lib/figures';

export const starSteps = [1, 2, 3, 4, 5];

/** "4.8 (126)", or "New". */
export function Rating({ rating, reviewCount }: { rating: number; reviewCount: number }): ReactElement {
  const { t } = useTranslation('catalog');
  const rated = reviewCount > 0;
  return (
    <IconText icon={rated ? 'star' : 'sparkles'} iconTone="star">
      {rated ? `${formatRating(rating)} (${formatNumber(reviewCount)})` : t('unrated')}
    </IconText>
  );
}

export function Stars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation('catalog');
  const halves = Math.round(rating * 2) / 2;
  return (
    <Row gap="xxs" accessible role="img" aria-label={t('rated', { rating: formatNumber(rating) })}>
      {starSteps.map((step) => {
        const unfilled = step - halves < 1 ? 'star-half' : 'star-outline';
        return <Icon key={step} name={step <= halves ? 'star' : unfilled} size="xs" tone="star" />;
      })}
    </Row>
  );
}
