import { widths } from '@sesafar/design-tokens';
import { type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { depositOffer } from '@sesafar/rules';
import { ReportButton } from '@/components/browse/reports/ReportButton';
import { DepositTerms } from '@/components/browse/terms/SaleTerms';
import { BelowTheFold, Column, Row, Section, Text, useWide } from '@/components/ui';
import type { Choosing } from '@/hooks/browse/use-choice';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { asChosen, choose } from '@/lib/browse/choice';
import { DateChoice } from './DateChoice';
import { DocumentNeeds } from './DocumentNeeds';
import { FiveChecks } from './FiveChecks';
import { Gallery } from './Gallery';
import { HotelLocation } from './HotelLocation';
import { Itinerary } from './Itinerary';
import { OfferingFacts } from './OfferingFacts';
import { OfferingHeading } from './OfferingHeading';
import { Policy } from './Policy';
import { Reviews } from './Reviews';
import { RoomPicker } from './RoomPicker';

interface OfferingBodyProps extends Choosing {
  datesRef?: Ref<View>;
  /** Book was pressed before there was a date. */
  prompted?: boolean;
  /** Keeps a phone's single column on a desk. */
  narrow?: boolean;
  /** Follows everything else, at full width. */
  children?: ReactNode;
}

/** An offering as a pilgrim reads it. It pads itself, so its page takes `padded={false}`. */
export function OfferingBody({ narrow, datesRef, children, ...props }: OfferingBodyProps): ReactElement {
  const { t } = useTranslation('offering');
  const wide = useWide() && !narrow;
  const today = useSaleDay();
  const choice = choose(props.offering, props.wish, today);
  const { slot, quote, room } = choice;
  const offering = asChosen(props.offering, choice);

  const takesDeposit = offering.slots.some(({ startDate, endDate }) =>
    depositOffer(offering, { startDate: offering.daily ? endDate : startDate, priceIdr: Infinity }, today),
  );

  const gallery = <Gallery offering={offering} wide={wide} />;
  const choosing = (
    <Column gap="lg">
      <OfferingHeading offering={offering} />
      <View ref={datesRef}>
        <DateChoice {...props} choice={choice} />
      </View>
      <RoomPicker
        offering={props.offering}
        slot={slot}
        value={room}
        onChange={(next) => props.onWish({ room: next })}
      />
      {takesDeposit && <DepositTerms terms={offering} startDate={quote?.startDate} />}
    </Column>
  );
  const contents = (
    <>
      <OfferingFacts offering={offering} />
      {offering.description ? (
        <Section title={t('about')}>
          <Text selectable>{offering.description}</Text>
        </Section>
      ) : null}
      <Itinerary days={offering.facts.itinerary ?? []} />
    </>
  );
  const assurance = (
    <>
      {offering.category === 'hotel' && <HotelLocation offering={offering} />}
      <DocumentNeeds offering={offering} dates={quote} />
      {offering.category === 'package' && <FiveChecks offering={offering} slot={slot} />}
      <Policy note={offering.policyNote} tiers={offering.cancelFees} startDate={quote?.startDate} />
    </>
  );

  if (!wide) {
    return (
      <Column gap="none">
        {gallery}
        <Column padding="lg" gap="xl">
          {choosing}
          <BelowTheFold>
            {contents}
            {assurance}
            <Reviews offering={offering} />
            <ReportButton subject={{ kind: 'offering', subjectId: offering.id }} />
            {children}
          </BelowTheFold>
        </Column>
      </Column>
    );
  }
  return (
    <Column paddingX="lg" paddingY="xl" gap="xl">
      <Row align="start" gap="xxl">
        <Column grow gap="xl">
          {gallery}
          {contents}
          <Reviews offering={offering} />
          <ReportButton subject={{ kind: 'offering', subjectId: offering.id }} />
        </Column>
        <Column gap="xl" style={styles.aside}>
          {choosing}
          {assurance}
        </Column>
      </Row>
      <BelowTheFold>{children}</BelowTheFold>
    </Column>
  );
}

const styles = StyleSheet.create({ aside: { width: '42%', maxWidth: widths.form } });
