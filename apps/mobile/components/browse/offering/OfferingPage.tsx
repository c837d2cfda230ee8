import type { Offering } from '@sesafar/contract';
import { space } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, type ScrollView } from 'react-native';
import { SaveButton } from '@/components/browse/catalog/SaveButton';
import { IconButton, Page } from '@/components/ui';
import { useLinkedWish } from '@/hooks/browse/use-choice';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { useShare } from '@/hooks/use-share';
import { type Choice, choose } from '@/lib/browse/choice';
import { describePriceBasis } from '@/lib/browse/price-words';
import { withQuery } from '@/lib/with-query';
import { noteSeen } from '@/stores/seen-offerings';
import { BookBar } from './BookBar';
import { OfferingBody } from './OfferingBody';
import { SimilarOfferings } from './SimilarOfferings';

/** The link holds the chosen date and room, so that the family sees the same price. */
function ShareButton({ offering, choice }: { offering: Offering; choice: Choice }): ReactElement {
  const { t } = useTranslation('offering');
  const share = useShare();
  const { id, title, partner, daily, slots } = offering;
  const { slot, room, stay, quote, priceIdr } = choice;
  const text = t('shareText', {
    title,
    partner: partner.companyName,
    price: formatRupiah(priceIdr),
    unit: describePriceBasis(offering, quote),
  });
  const link = withQuery(`/offerings/${id}`, {
    slot: daily || slots.length === 1 ? undefined : slot?.id,
    room,
    ...stay,
  });
  return <IconButton icon="share-social-outline" label={t('share')} onPress={() => share(text, link)} />;
}

export function OfferingPage({ offering }: { offering: Offering }): ReactElement {
  const { t } = useTranslation('catalog');
  const { id, category } = offering;
  const { wish, onWish } = useLinkedWish();
  const choice = choose(offering, wish, useSaleDay());
  const [prompted, setPrompted] = useState(false);

  const scroller = useRef<ScrollView>(null);
  const body = useRef<View>(null);
  const dates = useRef<View>(null);
  useEffect(() => noteSeen(id), [id]);

  async function leadToDates(): Promise<void> {
    setPrompted(true);
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    if (body.current)
      dates.current?.measureLayout(body.current, (_x, y) => scroller.current?.scrollTo({ y: y - space.lg, animated }));
  }

  return (
    <Page
      title={t(`categories.${category}`)}
      back={`/services?category=${category}`}
      width="wide"
      padded={false}
      scrollRef={scroller}
      actions={
        <>
          <ShareButton offering={offering} choice={choice} />
          <SaveButton offeringId={id} />
        </>
      }
      footer={<BookBar offering={offering} choice={choice} onDatesNeeded={() => void leadToDates()} />}
    >
      <View ref={body} collapsable={false}>
        <OfferingBody offering={offering} wish={wish} onWish={onWish} datesRef={dates} prompted={prompted}>
          <SimilarOfferings offering={offering} choice={choice} />
        </OfferingBody>
      </View>
    </Page>
  );
}
