import { calendarDate, documentLabel, passportNo } from '@sesafar/contract';
import type { DocumentType } from '@sesafar/rules';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceChips, DateField, TextField, useField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-trips';
import { formatDate } from '@/lib/dates';
import type { DocumentDetails } from '@/stores/upload-queue';

const fields = {
  passport: { passportNo: passportNo.min(1), expiryDate: calendarDate },
  photo: {},
  vaccination: { issuedDate: calendarDate.nullish(), expiryDate: calendarDate.nullish() },
  visa: { expiryDate: calendarDate.nullish() },
  other: { label: documentLabel },
} satisfies Record<DocumentType, z.ZodRawShape>;

type DetailsForm = UseFormReturn<DocumentDetails, unknown, DocumentDetails>;

export function hasDetails(type: DocumentType): boolean {
  return Object.keys(fields[type]).length > 0;
}

export function useDetailsForm(type: DocumentType, known?: DocumentDetails): DetailsForm {
  const schema: z.ZodType<DocumentDetails, DocumentDetails> = z.object(fields[type]);
  return useSchemaForm(schema, { ...known, passportNo: known?.passportNo ?? '', label: known?.label ?? '' });
}

/** What is typed from a document of this type. Dates are said back in words, because a browser may put the month first. */
export function DocumentFields({ type, form }: { type: DocumentType; form: DetailsForm }): ReactElement {
  const { t } = useTranslation('upload');
  const today = useToday();
  const label = useField(form.control, 'label');
  const number = useField(form.control, 'passportNo');
  const issued = useField(form.control, 'issuedDate');
  const expiry = useField(form.control, 'expiryDate');
  const blankHint = type === 'passport' ? undefined : t('optional');
  return (
    <>
      {'label' in fields[type] && (
        <>
          <TextField label={t('label')} {...label} />
          <ChoiceChips
            label={t('commonLabels')}
            options={t('labels', { returnObjects: true }).map((text) => ({ value: text, label: text }))}
            value={label.value ?? ''}
            onChange={label.onChange}
          />
        </>
      )}
      {'passportNo' in fields[type] && (
        <TextField
          label={t('passportNo')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...number}
        />
      )}
      {'issuedDate' in fields[type] && (
        <DateField
          label={t('issuedDate')}
          max={today}
          hint={issued.value ? formatDate(issued.value) : blankHint}
          {...issued}
        />
      )}
      {'expiryDate' in fields[type] && (
        <DateField
          label={t('expiryDate')}
          hint={expiry.value ? t('validUntil', { date: formatDate(expiry.value) }) : blankHint}
          {...expiry}
        />
      )}
    </>
  );
}
