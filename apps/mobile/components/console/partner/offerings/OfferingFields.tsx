import type { Offering } from '@sesafar/contract';
import { type Category, cities } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SeriesFields } from '@/components/console/partner/departures/SeriesFields';
import { ChoiceChips, Field, FormField, Section, TextField, useField } from '@/components/ui';
import { type OfferingControl } from '@/lib/console/partner/offering-form';
import { PositionField } from './PositionField';
import { PriceFields } from './PriceFields';

const SPARE_LINES = 3;

export interface FieldsProps {
  control: OfferingControl;
}

export function BasicFields({
  control,
  category,
  saved,
}: FieldsProps & { category: Category; saved?: Offering }): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'catalog']);
  const city = useField(control, 'city');

  return (
    <Section title={t('form.basics')}>
      <TextField label={t('form.title')} {...useField(control, 'title')} />
      <TextField multiline label={t('form.description')} {...useField(control, 'description')} />
      <Field label={t('form.city')}>
        <ChoiceChips
          label={t('form.city')}
          options={cities.map((value) => ({ value, label: t(`catalog:cities.${value}`) }))}
          value={city.value}
          onChange={city.onChange}
        />
      </Field>
      {(category === 'hotel' || saved?.lat != null) && (
        <FormField control={control} name="position">
          {(field) => <PositionField {...field} city={city.value} />}
        </FormField>
      )}
      <PriceFields control={control} category={category} saved={saved} />
    </Section>
  );
}

export function FirstDateFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  const daily = useWatch({ control, name: 'daily' });
  return (
    <Section title={t(daily ? 'firstSeason' : 'firstDate')} hint={t(daily ? 'firstSeasonHint' : 'firstDateHint')}>
      <SeriesFields
        daily={daily}
        extraIdr={useField(control, 'series.extraIdr')}
        days={useWatch({ control, name: 'facts.days' })}
        startDate={useField(control, 'series.startDate')}
        endDate={useField(control, 'series.endDate')}
        quota={useField(control, 'series.quota')}
        weeks={useField(control, 'series.weeks')}
      />
    </Section>
  );
}

/** A list typed as lines, so that one can be pasted whole from a brochure. */
function LinesField({
  control,
  name,
  label,
}: FieldsProps & { name: 'inclusions' | 'exclusions' | 'facts.contents'; label: string }): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      multiline
      label={label}
      numberOfLines={(field.value?.length ?? 0) + SPARE_LINES}
      hint={t('onePerLine')}
      error={fieldState.invalid ? t('linesTooLong') : undefined}
      value={field.value?.join('\n')}
      onChange={(text) => field.onChange(text.split('\n'))}
    />
  );
}

export function ContentFields({ control, category }: FieldsProps & { category: Category }): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'facts']);
  return (
    <Section title={t('form.contents')}>
      {category === 'extra' && <LinesField control={control} name="facts.contents" label={t('facts:names.contents')} />}
      <LinesField control={control} name="inclusions" label={t('form.inclusions')} />
      <LinesField control={control} name="exclusions" label={t('form.exclusions')} />
    </Section>
  );
}
