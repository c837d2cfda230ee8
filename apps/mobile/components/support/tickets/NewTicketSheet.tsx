import { ticketDetails, type Parsed } from '@sesafar/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileChooser } from '@/components/account/documents/FileChooser';
import { FilePreview } from '@/components/account/documents/FilePreview';
import { Button, FormSheet, Row, SelectField, TextField, useField } from '@/components/ui';
import { useUpload } from '@/hooks/account/use-upload';
import { useOrdersToAskAbout, useTicketChange } from '@/hooks/support/use-tickets';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { PickedFile } from '@/platform/types/file-picker';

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
  const [file, setFile] = useState<PickedFile | 'choosing'>();
  const upload = useUpload();

  async function send(details: Parsed<'openTicket'>): Promise<void> {
    const attachmentKey = typeof file === 'object' ? await upload.mutateAsync(file) : undefined;
    const { id } = await opening.mutateAsync({ ...details, attachmentKey });
    router.push(`/help/tickets/${id}`);
  }

  return (
    <FormSheet form={form} title={t('title')} submitLabel={t('submit')} onSubmit={send} onClose={onClose}>
      <TextField label={t('subject')} {...useField(form.control, 'subject')} />
      {orders.length > 0 && (
        <SelectField label={t('order')} options={[{ value: null, label: t('noOrder') }, ...orders]} {...orderField} />
      )}
      <TextField multiline label={t('body')} hint={t('bodyHint')} {...useField(form.control, 'body')} />
      {!file && (
        <Row>
          <Button variant="link" icon="attach" label={t('attach')} onPress={() => setFile('choosing')} />
        </Row>
      )}
      {file === 'choosing' && <FileChooser onPicked={setFile} />}
      {typeof file === 'object' && (
        <FilePreview
          file={file}
          progress={upload.isPending ? upload.progress : undefined}
          onChange={() => setFile('choosing')}
        />
      )}
    </FormSheet>
  );
}
