import { type Category, MAX_FEE_TIERS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, IconButton, Row } from '@/components/ui';
import { suggestedFees } from '@/lib/console/partner/suggested-terms';
import { FactField } from './FactFields';
import type { FieldsProps } from './OfferingFields';
import { OptionalTerm } from './OptionalTerm';

export function FeeFields({ control, category }: FieldsProps & { category: Category }): ReactElement {
  const { t } = useTranslation(['ownOfferings', 'kit']);
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'cancelFees' });
  const last = useWatch({ control, name: 'cancelFees' }).at(-1);
  const problem = useFormState({ control }).errors.cancelFees;
  const label = t('form.fees.label');
  return (
    <OptionalTerm
      label={label}
      hint={t('form.fees.hint')}
      value={fields.length > 0}
      onChange={(on) => replace(on ? suggestedFees(category) : [])}
    >
      {fields.map(({ id }, index) => {
        const name = t('form.fees.tier', { number: index + 1 });
        return (
          <Row key={id} align="end" role="group" aria-label={name}>
            <Column grow>
              <FactField
                control={control}
                name={`cancelFees.${index}.daysBefore`}
                asking={{ kind: 'number', label: t('form.fees.from') }}
              />
            </Column>
            <Column grow>
              <FactField
                control={control}
                name={`cancelFees.${index}.percent`}
                asking={{ kind: 'number', unit: 'percent', label: t('form.fees.percent') }}
              />
            </Column>
            <IconButton
              size="md"
              icon="trash-outline"
              label={t('kit:remove', { label: name })}
              onPress={() => remove(index)}
            />
          </Row>
        );
      })}
      <Field hideLabel label={label} error={problem?.root?.message ?? problem?.message}>
        <Button
          small
          variant="outline"
          icon="add"
          label={t('form.fees.add')}
          disabled={fields.length >= MAX_FEE_TIERS}
          onPress={() => append({ daysBefore: Math.floor((last?.daysBefore || 0) / 2), percent: 100 })}
        />
      </Field>
    </OptionalTerm>
  );
}
