import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { useChatOutbox } from '@/stores/chat-outbox';
import { useRollSheets } from '@/stores/roll-sheets';
import { useSession } from '@/stores/session';
import { useUploadQueue } from '@/stores/upload-queue';

/** How many files and messages of the account whose session ran out here would be wiped by this user's sign-in. */
export function countUnsentOfOthers(userId: string): number {
  const { expiredUserId } = useSession.getState();
  if (!expiredUserId || expiredUserId === userId) return 0;
  return (
    useUploadQueue.savedFor(expiredUserId).uploads.length +
    useChatOutbox.savedFor(expiredUserId).queued.length +
    useRollSheets.savedFor(expiredUserId).sheets.length
  );
}

interface UnsentWarningProps {
  count: number;
  onConfirm: () => void;
  onClose: () => void;
}

/** It shows for as long as it is mounted. */
export function UnsentWarning({ count, ...dialog }: UnsentWarningProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'unsentOfOthers' });
  return (
    <ConfirmDialog
      {...dialog}
      visible
      danger
      title={t('title')}
      body={t('body', { count })}
      confirmLabel={t('confirm')}
    />
  );
}
