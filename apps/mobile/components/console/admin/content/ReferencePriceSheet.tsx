import { operatorSettings, type OperatorSettings } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, MoneyField, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';

export function ReferencePriceSheet({
  settings,
  onClose,
}: {
  settings: OperatorSettings | undefined;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('content');
  const form = useSchemaForm(operatorSettings.pick({ referencePriceIdr: true }), settings ?? {});
  const update = useApiMutation('updateOperatorSettings');
  return (
    <FormSheet
      form={form}
      title={t('price.title')}
      submitLabel={t('save')}
      onSubmit={(typed) => update.mutateAsync(typed)}
      onClose={onClose}
    >
      <MoneyField label={t('price.title')} hint={t('price.hint')} {...useField(form.control, 'referencePriceIdr')} />
    </FormSheet>
  );
}
