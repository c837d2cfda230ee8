import { type Parsed, typedRates } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, MoneyField, useField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/use-schema-form';

type Typed = Parsed<'setExchangeRate'>;

interface RateSheetProps {
  title: string;
  /** The riyal rate to start from. */
  idrPerSar?: number;
  onSubmit: (rates: Typed) => Promise<unknown>;
  onClose: () => void;
}

export function RateSheet({ idrPerSar, ...sheet }: RateSheetProps): ReactElement {
  const { t } = useTranslation('tools', { keyPrefix: 'currency' });
  const form = useSchemaForm(typedRates, { idrPerSar });
  return (
    <FormSheet {...sheet} form={form} submitLabel={t('save')}>
      <MoneyField selectTextOnFocus label={t('perRiyal')} {...useField(form.control, 'idrPerSar')} />
      <MoneyField label={t('perDollar')} hint={t('pegHint')} {...useField(form.control, 'idrPerUsd')} />
    </FormSheet>
  );
}
