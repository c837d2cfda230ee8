import type { Partner } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { type Category, DEFAULT_DUE_DAYS, type DocumentType, documentTypes } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SaleTerms } from '@/components/browse/terms/SaleTerms';
import { Card, Field, Grid, IconText, MoneyField, MultiChips, Section, TextField, useField } from '@/components/ui';
import type { OfferingForm } from '@/hooks/console/partner/use-offering-draft';
import { useOfferingPreview } from '@/hooks/console/partner/use-offering-preview';
import { suggestedDeposit, suggestedDueDays } from '@/lib/console/partner/suggested-terms';
import { FactField } from './FactFields';
import { FeeFields } from './FeeFields';
import type { FieldsProps } from './OfferingFields';
import { OptionalTerm } from './OptionalTerm';

interface TermProps {
  form: OfferingForm;
  category: Category;
}

function DepositFields({ form: { control, getValues, setValue }, category }: TermProps): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'catalog']);
  const deposit = useField(control, 'depositIdr');
  const unit = t(`catalog:perUnit.${useWatch({ control, name: 'unit' })}`);

  function turn(on: boolean): void {
    deposit.onChange(on ? suggestedDeposit(getValues('priceIdr')) : null);
    setValue('balanceDueDays', on ? suggestedDueDays(category) : DEFAULT_DUE_DAYS);
  }

  return (
    <OptionalTerm
      label={t('form.deposit.label')}
      hint={t('form.deposit.hint')}
      value={deposit.value !== null}
      onChange={turn}
    >
      <Grid minItemWidth={widths.card} maxColumns={2}>
        <MoneyField label={t('form.deposit.amount', { unit })} {...deposit} />
        <FactField
          control={control}
          name="balanceDueDays"
          asking={{ kind: 'number', unit: 'daysBefore', label: t('parts.balanceDueDays') }}
        />
      </Grid>
    </OptionalTerm>
  );
}

function DocumentFields({ form: { control, setValue }, category }: TermProps): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'catalog']);
  const [required, later] = [useField(control, 'requiredDocs'), useField(control, 'laterDocs')];

  /** A document is in one list or the other. */
  const chips = (label: string, list: typeof required, other: typeof required): ReactElement => (
    <MultiChips
      label={label}
      options={documentTypes.map((value) => ({ value, label: t(`catalog:documents.${value}`) }))}
      value={list.value}
      onChange={(types: DocumentType[]) => {
        list.onChange(types);
        other.onChange(other.value.filter((type) => !types.includes(type)));
      }}
    />
  );

  function turn(on: boolean): void {
    const all = [...required.value, ...later.value];
    required.onChange(on ? [] : all);
    later.onChange(on ? (all.length > 0 ? all : ['passport']) : []);
    setValue('docsDueDays', on ? suggestedDueDays(category) : DEFAULT_DUE_DAYS);
  }

  return (
    <>
      <Field label={t('form.requiredDocs')} hint={t('form.requiredDocsHint')}>
        {chips(t('form.requiredDocs'), required, later)}
      </Field>
      <OptionalTerm
        label={t('form.laterDocs.label')}
        hint={t('form.laterDocs.hint')}
        value={later.value.length > 0}
        onChange={turn}
      >
        {chips(t('parts.laterDocs'), later, required)}
        <FactField
          control={control}
          name="docsDueDays"
          asking={{ kind: 'number', unit: 'daysBefore', label: t('parts.docsDueDays') }}
        />
      </OptionalTerm>
    </>
  );
}

function TermsAsTold({ control, partner }: FieldsProps & { partner: Partner }): ReactElement | null {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  const terms = useOfferingPreview(control, partner);
  if (!terms.depositIdr && terms.laterDocs.length + terms.cancelFees.length === 0) return null;
  return (
    <Card variant="outlined" gap="md" role="region" aria-label={t('asTold')}>
      <IconText icon="eye-outline" variant="label" tone="plain">
        {t('asTold')}
      </IconText>
      <SaleTerms terms={terms} />
    </Card>
  );
}

export function TermFields({ form, partner }: { form: OfferingForm; partner: Partner }): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  const [{ control }, { category }] = [form, partner];
  return (
    <Section title={t('terms')}>
      <DocumentFields form={form} category={category} />
      <DepositFields form={form} category={category} />
      <FeeFields control={control} category={category} />
      <TermsAsTold control={control} partner={partner} />
      <TextField multiline label={t('policyNote')} hint={t('policyNoteHint')} {...useField(control, 'policyNote')} />
    </Section>
  );
}
