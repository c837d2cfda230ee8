import type { Offering } from '@sesafar/contract';
import { type Category, categoryUnits, cities, documentTypes, formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SeriesFields } from '@/components/console/partner/departures/SeriesFields';
import { ChoiceChips, Field, MoneyField, MultiChips, Notice, Section, TextField, useField } from '@/components/ui';
import { metresFromMosque, type OfferingControl } from '@/lib/console/partner/offering-form';
import { formatDistance } from '@/lib/figures';

const SPARE_LINES = 3;

export interface FieldsProps {
  control: OfferingControl;
}

function PositionField({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  const position = useField(control, 'position');
  const metres = metresFromMosque(position.value, useWatch({ control, name: 'city' }));
  return (
    <TextField
      {...position}
      icon="location-outline"
      label={t('position')}
      autoCapitalize="none"
      autoCorrect={false}
      hint={metres === null ? t('positionHint') : t('fromMosque', { distance: formatDistance(metres) })}
      error={position.error && metres === null ? t('positionUnreadable') : position.error}
    />
  );
}

export function BasicFields({
  control,
  category,
  saved,
}: FieldsProps & { category: Category; saved?: Offering }): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'catalog']);
  const city = useField(control, 'city');
  const unit = useField(control, 'unit');
  const price = useField(control, 'priceIdr');
  const units = categoryUnits[category];
  const repriced = saved &&
    saved.status !== 'draft' &&
    price.value &&
    price.value !== saved.priceIdr && { from: formatRupiah(saved.priceIdr), to: formatRupiah(price.value) };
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
      {(category === 'hotel' || saved?.lat != null) && <PositionField control={control} />}
      {units.length > 1 && (
        <Field label={t('form.unit')}>
          <ChoiceChips
            label={t('form.unit')}
            options={units.map((value) => ({ value, label: t(`catalog:perUnit.${value}`) }))}
            value={unit.value}
            onChange={unit.onChange}
          />
        </Field>
      )}
      <MoneyField
        label={t('form.price', { unit: t(`catalog:perUnit.${unit.value}`) })}
        hint={category === 'hotel' ? t('form.roomPriceHint') : undefined}
        {...price}
      />
      {repriced ? <Notice body={t('form.priceChange', repriced)} /> : null}
    </Section>
  );
}

export function FirstDateFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  return (
    <Section title={t('firstDate')} hint={t('firstDateHint')}>
      <SeriesFields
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

export function TermFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'catalog']);
  const documents = useField(control, 'requiredDocs');
  return (
    <Section title={t('form.terms')}>
      <Field label={t('form.requiredDocs')} hint={t('form.requiredDocsHint')}>
        <MultiChips
          label={t('form.requiredDocs')}
          options={documentTypes.map((value) => ({ value, label: t(`catalog:documents.${value}`) }))}
          value={documents.value}
          onChange={documents.onChange}
        />
      </Field>
      <TextField
        multiline
        label={t('form.policyNote')}
        hint={t('form.policyNoteHint')}
        {...useField(control, 'policyNote')}
      />
    </Section>
  );
}
