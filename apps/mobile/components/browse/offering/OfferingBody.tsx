import { widths } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BelowTheFold, Column, Row, Section, Text, useWide } from '@/components/ui';
import { DocumentNeeds } from './DocumentNeeds';
import { FiveChecks } from './FiveChecks';
import { Gallery } from './Gallery';
import { HotelLocation } from './HotelLocation';
import { Itinerary } from './Itinerary';
import { OfferingFacts } from './OfferingFacts';
import { OfferingHeading } from './OfferingHeading';
import { Policy } from './Policy';
import { Reviews } from './Reviews';
import { type SlotChoice, SlotPicker } from './SlotPicker';

interface OfferingBodyProps extends SlotChoice {
  /** Keeps a phone's single column on a desk. */
  narrow?: boolean;
  /** Follows everything else, at full width. */
  children?: ReactNode;
}

/** An offering as a pilgrim reads it. It pads itself, so its page takes `padded={false}`. */
export function OfferingBody({ narrow, children, ...choice }: OfferingBodyProps): ReactElement {
  const { t } = useTranslation('offering');
  const wide = useWide() && !narrow;
  const { offering, slot } = choice;

  const gallery = <Gallery offering={offering} wide={wide} />;
  const choosing = (
    <Column gap="lg">
      <OfferingHeading offering={offering} />
      <SlotPicker {...choice} />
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
      <DocumentNeeds offering={offering} slot={slot} />
      {offering.category === 'package' && <FiveChecks offering={offering} slot={slot} />}
      <Policy note={offering.policyNote} />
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
