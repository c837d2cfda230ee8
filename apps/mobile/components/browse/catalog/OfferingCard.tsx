import type { OfferingCard as Listed } from '@sesafar/contract';
import { space, widths } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Card, Column, Grid, IconText, Row, Skeleton, SkeletonText, Tag, Text, useWide } from '@/components/ui';
import { describeAvailability } from '@/lib/browse/availability';
import type { Narrowing } from '@/lib/browse/catalog-link';
import { wishOfCard } from '@/lib/browse/choice';
import { describeHighlights } from '@/lib/browse/offering-facts';
import { describeNightPrice, describePriceBasis } from '@/lib/browse/price-words';
import { formatDay, formatDayRange } from '@/lib/dates';
import { dotted, formatShortRupiah } from '@/lib/figures';
import { OfferingPicture } from './OfferingPicture';
import { Rating } from './Rating';

const PICTURE_RATIO = 1.42;

// A list gives a card that has scrolled away to the next offering, which often has the same words in these.
const Line = memo(IconText);
const Words = memo(Text);
const CornerTag = memo(Tag);
const CardPicture = memo(OfferingPicture);
const CardRating = memo(Rating);

export function useCardWidth(): number {
  return useWide() ? widths.card : widths.tile;
}

/** With the dates that the list was filtered by. */
type OfferingCardProps = { offering: Listed } & Pick<Narrowing, 'date' | 'dateTo'>;

export const OfferingCard = memo(function OfferingCard({ offering, ...filtered }: OfferingCardProps): ReactElement {
  const { t } = useTranslation(['catalog', 'terms']);
  const { id, category, daily, stay, nextSlot, slotCount, depositIdr } = offering;
  const dates = daily ? stay : nextSlot;
  const availability = describeAvailability(offering, nextSlot);
  const nightPrice = describeNightPrice(offering, dates);
  const open = (): void =>
    router.push({ pathname: '/offerings/[id]', params: { id, ...wishOfCard(offering, filtered) } });
  function when(): string {
    if (!dates) return t('anyDates');
    return dotted(
      category === 'package' ? formatDay(dates.startDate) : formatDayRange(dates.startDate, dates.endDate),
      !daily && slotCount > 1 && t('moreDates', { count: slotCount - 1 }),
    );
  }

  return (
    <Card variant="raised" padding="none" gap="none" fill onPress={open} style={styles.card}>
      <CardPicture
        offeringId={id}
        category={category}
        photo={offering.photo}
        placeholder={offering.placeholder}
        aspectRatio={PICTURE_RATIO}
        radius="none"
      />
      <Column gap="xs" style={styles.words}>
        <Text variant="label">{offering.title}</Text>
        <Line icon={nextSlot ? 'shield-checkmark' : 'business'} iconTone={nextSlot ? 'good' : 'muted'}>
          {offering.partnerName}
        </Line>
        {describeHighlights(offering).map(([icon, text]) => (
          <Line key={icon} icon={icon}>
            {text}
          </Line>
        ))}
        {nextSlot && <Line icon="calendar-outline">{when()}</Line>}
        {offering.belowReferenceIdr !== null && (
          <Line icon="warning" tone="waiting">
            {t('belowReference')}
          </Line>
        )}
        <Column gap="none" style={styles.price}>
          <Words variant="price">{formatRupiah(offering.priceIdr)}</Words>
          <Row gap="xxs" justify="between" wrap>
            <Words variant="caption" tone="muted">
              {[describePriceBasis(offering, dates), nightPrice].filter(Boolean).join('\n')}
            </Words>
            <CardRating rating={offering.rating} reviewCount={offering.reviewCount} />
          </Row>
        </Column>
      </Column>
      <Column gap="xs" align="end" style={styles.corner}>
        {(dates !== null || availability.tone === 'wrong') && <CornerTag {...availability} />}
        {depositIdr !== null && <CornerTag label={t('terms:deposit.tag', { amount: formatShortRupiah(depositIdr) })} />}
      </Column>
    </Card>
  );
});

export function OfferingCardsSkeleton({ count = 8 }: { count?: number }): ReactElement {
  return (
    <Grid minItemWidth={useCardWidth()}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} variant="raised" padding="none" gap="none">
          <Skeleton aspectRatio={PICTURE_RATIO} radius="none" />
          <Column padding="md">
            <SkeletonText lines={2} />
            <SkeletonText lines={3} />
          </Column>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  // Each card has a layer of its own, so a browser paints no other when one of them changes or moves.
  card: { ...Platform.select<object>({ web: { contain: 'content', willChange: 'transform' } }) },
  words: { flexGrow: 1, padding: space.sm + space.xxs },
  price: { marginTop: 'auto' },
  corner: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
});
