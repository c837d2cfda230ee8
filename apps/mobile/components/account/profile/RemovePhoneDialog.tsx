import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, toast } from '@/components/ui';
import { useRemovePhone } from '@/hooks/account/use-account';
import { describeError } from '@/lib/describe-error';

/** It shows for as long as it is mounted. */
export function RemovePhoneDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'removePhone' });
  const removing = useRemovePhone();

  function onSuccess(): void {
    toast(t('done'));
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      danger
      title={t('title')}
      body={t('body')}
      confirmLabel={t('confirm')}
      busy={removing.isPending}
      error={removing.error ? describeError(removing.error) : undefined}
      onConfirm={() => removing.mutate(undefined, { onSuccess })}
      onClose={onClose}
    />
  );
}
