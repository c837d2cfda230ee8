import { ticketDetails } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, SelectField, TextField, useField } from '@/components/ui';
import { useOrdersToAskAbout, useTicketChange } from '@/hooks/support/use-tickets';
import { useSchemaForm } from '@/hooks/use-schema-form';

export function NewTicketSheet({ subject = '', onClose }: { subject?: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('tickets', { keyPrefix: 'form' });
  const form = useSchemaForm(ticketDetails, { subject, body: '', orderId: null });
  const opening = useTicketChange('openTicket');
  const orders = useOrdersToAskAbout().map(({ id, title, code }) => ({
    value: id as string | null,
    label: title,
    hint: code,
  }));
  const orderField = useField(form.control, 'orderId');
  return (
    <FormSheet
      form={form}
      title={t('title')}
      submitLabel={t('submit')}
      onSubmit={(details) => opening.mutateAsync(details).then(({ id }) => router.push(`/help/tickets/${id}`))}
      onClose={onClose}
    >
      <TextField label={t('subject')} {...useField(form.control, 'subject')} />
      {orders.length > 0 && (
        <SelectField label={t('order')} options={[{ value: null, label: t('noOrder') }, ...orders]} {...orderField} />
      )}
      <TextField multiline label={t('body')} hint={t('bodyHint')} {...useField(form.control, 'body')} />
    </FormSheet>
  );
}
