import {
  amenities,
  categoryFacts,
  guideLanguages,
  handovers,
  mealPlans,
  type OfferingFacts,
  vehicles,
  visaKinds,
} from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { roomSharings, type Category } from '@sesafar/rules';
import type { ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { starSteps } from '@/components/browse/catalog/Rating';
import {
  type BoundField,
  Column,
  Field,
  Grid,
  MultiChips,
  NumberField,
  type Option,
  Section,
  SelectField,
  Text,
  TextField,
  useField,
} from '@/components/ui';
import type { OfferingValues } from '@/lib/console/partner/offering-form';
import { i18n } from '@/lib/i18n';
import type { FieldsProps } from './OfferingFields';

type Choice = string | number | boolean;
type PlainFact = Exclude<keyof OfferingFacts, 'stays' | 'itinerary' | 'contents'>;

export type Asking = { label: string } & (
  | { kind: 'text' }
  | { kind: 'number'; unit?: 'days' | 'hours' | 'people' | 'metres' | 'percent' | 'daysBefore' }
  | { kind: 'one' | 'many'; options: Option<Choice>[] }
);

/** How each fact is asked for. Which ones a category has is the contract's to say. */
export function factQuestions(): Record<PlainFact, Asking> {
  const t = i18n.getFixedT(null, 'facts');
  const among = <Value extends Choice>(values: readonly Value[], name: (value: Value) => string): Option<Choice>[] =>
    values.map((value) => ({ value, label: name(value) }));
  const either = (
    fact: 'directFlight' | 'visaIncluded' | 'multipleEntry' | 'accessible' | 'airportPickup',
  ): Option<Choice>[] => among([true, false], (value) => t(`${fact}.${value}`));
  return {
    days: { label: t('names.days'), kind: 'number', unit: 'days' },
    departureCity: { label: t('names.departureCity'), kind: 'text' },
    airline: { label: i18n.t('form.airline', { ns: 'ownOfferings' }), kind: 'text' },
    directFlight: { label: t('names.flight'), kind: 'one', options: either('directFlight') },
    visaIncluded: { label: t('names.visa'), kind: 'one', options: either('visaIncluded') },
    roomSharing: {
      label: t('names.roomSharing'),
      kind: 'one',
      options: among(roomSharings, (value) => t(`roomSharings.${value}`)),
    },
    accessible: { label: t('names.accessible'), kind: 'one', options: either('accessible') },
    address: { label: t('names.address'), kind: 'text' },
    arabicName: { label: t('names.arabicName'), kind: 'text' },
    airportPickup: { label: t('names.airportPickup'), kind: 'one', options: either('airportPickup') },
    meals: { label: t('names.meals'), kind: 'one', options: among(mealPlans, (value) => t(`mealPlans.${value}`)) },
    visaKind: {
      label: t('names.visaKind'),
      kind: 'one',
      options: among(visaKinds, (value) => t(`visaKinds.${value}`)),
    },
    processingDays: { label: t('names.processingDays'), kind: 'number', unit: 'days' },
    validityDays: { label: t('names.validityDays'), kind: 'number', unit: 'days' },
    multipleEntry: { label: t('names.multipleEntry'), kind: 'one', options: either('multipleEntry') },
    stars: { label: t('names.stars'), kind: 'one', options: among(starSteps, (count) => t('stars', { count })) },
    beds: { label: t('names.beds'), kind: 'number' },
    amenities: {
      label: t('names.amenities'),
      kind: 'many',
      options: among(amenities, (value) => t(`amenities.${value}`)),
    },
    routeFrom: { label: t('names.routeFrom'), kind: 'text' },
    routeTo: { label: t('names.routeTo'), kind: 'text' },
    vehicle: { label: t('names.vehicle'), kind: 'one', options: among(vehicles, (value) => t(`vehicles.${value}`)) },
    capacity: { label: t('names.capacity'), kind: 'number', unit: 'people' },
    languages: {
      label: t('names.languages'),
      kind: 'many',
      options: among(guideLanguages, (value) => t(`guideLanguages.${value}`)),
    },
    groupSize: { label: t('names.groupSize'), kind: 'number', unit: 'people' },
    hours: { label: t('names.hours'), kind: 'number', unit: 'hours' },
    handover: {
      label: t('names.handover'),
      kind: 'one',
      options: among(handovers, (value) => t(`handovers.${value}`)),
    },
  };
}

/** A fact that may be left out. */
export function FactField({
  control,
  name,
  asking,
}: FieldsProps & { name: FieldPath<OfferingValues>; asking: Asking }): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'facts']);
  // What the value is follows from how it is asked for.
  const field: unknown = useField(control, name);
  const { label } = asking;
  switch (asking.kind) {
    case 'text':
      return <TextField label={label} {...(field as BoundField<string>)} />;
    case 'number': {
      const unit = asking.unit && (
        <Column paddingX="md">
          <Text tone="muted">{t(`form.units.${asking.unit}`)}</Text>
        </Column>
      );
      return <NumberField label={label} trailing={unit} {...(field as BoundField<number>)} />;
    }
    case 'one':
      return (
        <SelectField
          label={label}
          options={[{ value: undefined, label: t('facts:notStated') }, ...asking.options]}
          {...(field as BoundField<Choice>)}
        />
      );
    case 'many':
      return (
        <Field label={label}>
          <MultiChips label={label} options={asking.options} {...(field as BoundField<Choice[]>)} />
        </Field>
      );
  }
}

export function FactFields({ control, category }: FieldsProps & { category: Category }): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  const questions = factQuestions();
  const facts = Object.keys(categoryFacts[category].shape).filter((name): name is PlainFact => name in questions);
  const fields = (many: boolean): ReactElement[] =>
    facts
      .filter((name) => (questions[name].kind === 'many') === many)
      .map((name) => <FactField key={name} control={control} name={`facts.${name}`} asking={questions[name]} />);
  return (
    <Section title={t('facts')} hint={t('factsHint')}>
      <Grid minItemWidth={widths.card} maxColumns={2}>
        {fields(false)}
      </Grid>
      {fields(true)}
    </Section>
  );
}
