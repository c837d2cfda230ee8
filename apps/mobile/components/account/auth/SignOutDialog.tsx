import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '@/components/ui';
import { useLeave } from '@/hooks/account/use-account';
import { useSignOut } from '@/hooks/use-session';
import { describeError } from '@/lib/describe-error';
import { useChatOutbox } from '@/stores/chat-outbox';
import { useRollSheets } from '@/stores/roll-sheets';
import { useUploadQueue } from '@/stores/upload-queue';

/** It shows for as long as it is mounted. */
export function SignOutDialog({ everywhere, onClose }: { everywhere?: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'signOut' });
  const unsent = useUploadQueue(({ uploads }) => uploads.length);
  const { t: other } = useTranslation(['chat', 'groups']);
  const messages = useChatOutbox(({ queued }) => queued.length);
  const rolls = useRollSheets(({ sheets }) => sheets.length);
  const signOut = useSignOut();
  const all = useLeave('signOutEverywhere');
  return (
    <ConfirmDialog
      visible
      danger={unsent + messages + rolls > 0}
      title={t(everywhere ? 'everywhere.title' : 'title')}
      body={t(everywhere ? 'everywhere.body' : 'body')}
      confirmLabel={t('confirm')}
      busy={all.isPending}
      error={all.error ? describeError(all.error) : undefined}
      onConfirm={() => (everywhere ? all.mutate() : void signOut())}
      onClose={onClose}
    >
      {unsent > 0 && <Notice tone="waiting" icon="cloud-upload" body={t('unsent', { count: unsent })} />}
      {messages > 0 && <Notice tone="waiting" icon="chatbubble" body={other('unsent', { count: messages })} />}
      {rolls > 0 && <Notice tone="waiting" icon="hand-left" body={other('groups:rollCall.unsentAtSignOut')} />}
    </ConfirmDialog>
  );
}
