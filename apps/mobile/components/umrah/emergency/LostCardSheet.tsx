import { lostCardDetails } from '@sesafar/contract';
import { isPhoneField, lostCardFields, lostCardLabels, medicalConditionNames, medicalConditions } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, FormField, FormSheet, IconText, MultiChips, TextField, useField } from '@/components/ui';
import type { KeptCard } from '@/hooks/umrah/use-lost-cards';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { editLostCard } from '@/stores/lost-cards';

export function LostCardSheet({ card, filled, onClose }: KeptCard & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('lostCard');
  const language = useLanguage();
  const form = useSchemaForm(lostCardDetails, card);
  const conditions = useField(form.control, 'conditions');
  const overridden = lostCardFields.filter((field) => filled[field] && filled[field] !== card[field]);
  const refill = (): void => overridden.forEach((field) => form.setValue(field, filled[field], { shouldDirty: true }));

  return (
    <FormSheet
      form={form}
      title={t('edit')}
      submitLabel={t('save')}
      onSubmit={async (typed) => editLostCard(filled, typed)}
      onClose={onClose}
    >
      {overridden.length > 0 && <Button variant="outline" icon="refresh" label={t('refill')} onPress={refill} />}
      {lostCardFields.map((name) => (
        <FormField key={name} control={form.control} name={name}>
          {(field) => (
            <TextField
              {...field}
              label={lostCardLabels[name][language]}
              inputMode={isPhoneField(name) ? 'tel' : 'text'}
              multiline={name === 'medicalNotes'}
            />
          )}
        </FormField>
      ))}
      <Field label={t('conditions')} hint={t('conditionsHint')}>
        <MultiChips
          label={t('conditions')}
          options={medicalConditions.map((value) => ({ value, label: medicalConditionNames[value][language] }))}
          value={conditions.value}
          onChange={conditions.onChange}
        />
      </Field>
      <IconText icon="lock-closed" variant="caption" tone="muted">
        {t('privacy')}
      </IconText>
    </FormSheet>
  );
}
