import { type Arrangement, ministryForm } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormSheet, Text, toast } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { MinistryFields } from './MinistryFields';

interface MinistrySheetProps {
  orderId: string;
  traveller: Arrangement;
  onClose: () => void;
}

/** It shows for as long as it is mounted. */
export function MinistrySheet({
  orderId,
  traveller: { travellerId, name, ministry },
  onClose,
}: MinistrySheetProps): ReactElement {
  const { t } = useTranslation('arrangements', { keyPrefix: 'task' });
  const form = useSchemaForm(ministryForm, ministry?.details ?? {});
  const give = useApiMutation('giveMinistryDetails');

  async function send(details: z.output<typeof ministryForm>): Promise<void> {
    await give.mutateAsync({
      id: orderId,
      travellerId,
      ...details,
      passportIssuedOn: details.passportIssuedOn ?? null,
    });
    toast(t('done'));
  }

  return (
    <FormSheet form={form} title={name} submitLabel={t('send')} onSubmit={send} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('privacy')}
      </Text>
      <FormProvider {...form}>
        <MinistryFields />
      </FormProvider>
    </FormSheet>
  );
}
