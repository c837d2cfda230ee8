import { type Order, orderFileDetails } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FileField, pickedFile } from '@/components/account/documents/FileField';
import { ChoiceChips, FormSheet, TextField, toast, useField } from '@/components/ui';
import { useUpload } from '@/hooks/account/use-upload';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';

const attachment = orderFileDetails.extend({ file: pickedFile });

/** It shows for as long as it is mounted. */
export function AttachFileSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation('voucher', { keyPrefix: 'attach' });
  const form = useSchemaForm(attachment, { title: '' });
  const name = useField(form.control, 'title');
  const picked = useField(form.control, 'file');
  const upload = useUpload();
  const attach = useApiMutation('attachOrderFile');

  async function send({ file, title }: z.output<typeof attachment>): Promise<void> {
    await attach.mutateAsync({ id: order.id, title, fileKey: await upload.mutateAsync(file) });
    toast(t('done'));
  }

  return (
    <FormSheet form={form} title={t('title')} submitLabel={t('send')} onSubmit={send} onClose={onClose}>
      <TextField label={t('name')} {...name} />
      <ChoiceChips
        label={t('commonNames')}
        options={t('names', { returnObjects: true }).map((word) => ({ value: word, label: word }))}
        value={name.value}
        onChange={name.onChange}
      />
      <FileField label={t('title')} upload={upload} {...picked} />
    </FormSheet>
  );
}
