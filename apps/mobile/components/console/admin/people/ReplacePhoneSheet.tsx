import { type AccountRecord, routes } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, Notice, Text, TextField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { nameAccount } from '@/lib/console/admin/admin-words';

export function ReplacePhoneSheet({ account, onClose }: { account: AccountRecord; onClose: () => void }): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'lostPhone' });
  const replace = useApiMutation('replacePhone');
  const form = useSchemaForm(routes.replacePhone.input, { id: account.id, phone: '', note: '' });
  return (
    <FormSheet
      form={form}
      title={t('action')}
      submitLabel={t('confirm')}
      onSubmit={(wish) =>
        replace.mutateAsync(wish).then(() => toast(t(wish.phone === account.phone ? 'same' : 'done')))
      }
      onClose={onClose}
    >
      <Notice tone="waiting" icon="warning" body={t('caution', { name: nameAccount(account) })} />
      <Text variant="small">{t('body')}</Text>
      <TextField label={t('phone')} inputMode="tel" autoComplete="off" {...useField(form.control, 'phone')} />
      <TextField multiline label={t('reason')} {...useField(form.control, 'note')} />
    </FormSheet>
  );
}
