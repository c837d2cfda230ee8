import type { RefusalCode } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TranscriptEntry } from '@/components/support/conversation/Transcript';
import { Button, IconText, Row } from '@/components/ui';
import { usePrivateFolder } from '@/hooks/account/use-private-files';
import { discardQueued } from '@/lib/support/keep-sending';
import { changeQueued, type QueuedMessage, useChatOutbox } from '@/stores/chat-outbox';
import { AttachmentLabel } from './Attachment';

function NotSent({ message, refused }: { message: QueuedMessage; refused: RefusalCode }): ReactElement {
  const { t } = useTranslation(['chat', 'errors', 'kit']);
  const folder = usePrivateFolder();
  return (
    <>
      <IconText role="alert" icon="alert-circle" variant="caption" tone="wrong">
        {t('notSent', { reason: t(`errors:refusal.${refused}`) })}
      </IconText>
      <Row gap="lg">
        <Button variant="link" label={t('delete')} onPress={() => void discardQueued(folder, message)} />
        <Button
          variant="link"
          label={t('kit:retry')}
          onPress={() => changeQueued(message.clientId, { refused: undefined })}
        />
      </Row>
    </>
  );
}

function toEntry(message: QueuedMessage): TranscriptEntry {
  const { clientId, text, writtenAt, attachmentType, refused } = message;
  return {
    id: clientId,
    own: true,
    text,
    sentAt: writtenAt,
    mark: refused ? undefined : 'sending',
    attachment: attachmentType && <AttachmentLabel mediaType={attachmentType} />,
    note: refused && <NotSent message={message} refused={refused} />,
  };
}

/** What the outbox holds for a chat or a ticket, newest first. Each has its client id. */
export function useQueuedEntries(id: string): TranscriptEntry[] {
  return useChatOutbox(({ queued }) => queued)
    .filter(({ threadId }) => threadId === id)
    .map(toEntry)
    .reverse();
}
