import type { ministryForm } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField, TextField, useField } from '@/components/ui';
import { dayOnDevice } from '@/lib/device-zone';

/** For a form in a `FormProvider`. */
export function MinistryFields(): ReactElement {
  const { t } = useTranslation('arrangements');
  const { control } = useFormContext<z.input<typeof ministryForm>>();
  const words = { autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <TextField label={t('fields.nik')} hint={t('nikHint')} inputMode="numeric" {...useField(control, 'nik')} />
      <TextField label={t('fields.birthPlace')} {...words} {...useField(control, 'birthPlace')} />
      <TextField label={t('fields.fatherName')} {...words} {...useField(control, 'fatherName')} />
      <DateField
        label={t('fields.passportIssuedOn')}
        max={dayOnDevice(Date.now())}
        {...useField(control, 'passportIssuedOn')}
      />
      <TextField
        label={t('fields.passportIssuePlace')}
        hint={t('issuePlaceHint')}
        {...words}
        {...useField(control, 'passportIssuePlace')}
      />
    </>
  );
}
