import { detailsOf } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, ConfirmDialog, Notice, toast } from '@/components/ui';
import { useLeave } from '@/hooks/account/use-account';
import { describeError } from '@/lib/describe-error';

/** It shows for as long as it is mounted. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'erase' });
  const [understood, setUnderstood] = useState<boolean>();
  const erase = useLeave('deleteMe', () => toast(t('done')));
  const inTheWay = detailsOf(erase.error, 'account_in_use')?.open ?? [];

  return (
    <ConfirmDialog
      visible
      danger
      title={t('title')}
      body={t('body')}
      confirmLabel={t('confirm')}
      busy={erase.isPending}
      error={erase.error && inTheWay.length === 0 ? describeError(erase.error) : undefined}
      onConfirm={() => (understood ? erase.mutate() : setUnderstood(false))}
      onClose={onClose}
    >
      <CheckboxRow
        label={t('understood')}
        value={understood}
        error={understood === false ? t('tickFirst') : undefined}
        onChange={setUnderstood}
      />
      {inTheWay.length > 0 && (
        <Notice tone="wrong" title={t('notYet')} body={inTheWay.map((kind) => t(`open.${kind}`)).join(' ')} />
      )}
    </ConfirmDialog>
  );
}
