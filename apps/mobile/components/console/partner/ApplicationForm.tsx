import { isRefusal, type Partner, partnerApplication } from '@sesafar/contract';
import { categories } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceChips, Column, Field, IconText, Notice, TextField, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { describeError } from '@/lib/describe-error';

/** Starts from the `earlier` application, if one was refused or withdrawn. */
export function ApplicationForm({ earlier }: { earlier: Partner | undefined }): ReactElement {
  const { t } = useTranslation(['application', 'catalog']);
  const { control, handleSubmit } = useSchemaForm(
    partnerApplication,
    earlier ?? { companyName: '', licenseNo: '', about: '' },
  );
  const category = useField(control, 'category');
  const apply = useApiMutation('applyAsPartner');
  const refused = earlier?.state === 'refused';
  return (
    <Column gap="lg">
      {refused && <Notice tone="wrong" title={t('refused')} body={earlier.note} />}
      <TextField
        label={t('companyName')}
        hint={t('companyNameHint')}
        autoCapitalize="words"
        autoComplete="organization"
        {...useField(control, 'companyName')}
      />
      <TextField
        label={t('licenseNo')}
        hint={t('licenseNoHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...useField(control, 'licenseNo')}
      />
      <Field label={t('category')} hint={t('categoryHint')} error={category.error}>
        <ChoiceChips
          label={t('category')}
          options={categories.map((value) => ({ value, label: t(`catalog:categories.${value}`) }))}
          value={category.value}
          onChange={category.onChange}
        />
      </Field>
      <TextField multiline label={t('about')} hint={t('aboutHint')} {...useField(control, 'about')} />
      <IconText icon="information-circle-outline">{t('noBooking')}</IconText>
      {apply.error && (
        <Notice
          tone="wrong"
          body={isRefusal(apply.error, 'account_in_use') ? t('inUse') : describeError(apply.error)}
        />
      )}
      <Button
        label={t(refused ? 'sendAgain' : 'send')}
        busy={apply.isPending}
        onPress={() => void handleSubmit((values) => apply.mutate(values))()}
      />
    </Column>
  );
}
