import type { ChatThread } from '@sesafar/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '@/components/support/conversation/Composer';
import { OrderStrip } from '@/components/support/conversation/OrderStrip';
import { Column, IconButton } from '@/components/ui';
import { newKey } from '@/lib/new-key';
import { serverNow } from '@/lib/server-clock';
import { type QueuedMessage, queueMessage } from '@/stores/chat-outbox';
import { editReplyDraft } from '@/stores/reply-drafts';
import { AttachSheet } from './AttachSheet';
import { ChatMessages } from './ChatMessages';
import { ChatNotice } from './ChatNotice';

/** A thread from either side, filling its parent. `tools` stand beside the paper clip. */
export function Chat({ thread, tools }: { thread: ChatThread; tools?: ReactNode }): ReactElement {
  const { t } = useTranslation('chat');
  const [attaching, setAttaching] = useState(false);

  function send(contents: Partial<QueuedMessage>): void {
    queueMessage({
      clientId: newKey(),
      threadId: thread.id,
      text: '',
      writtenAt: new Date(serverNow()).toISOString(),
      ...contents,
    });
  }

  function sendDraft(text: string): void {
    send({ text });
    editReplyDraft(thread.id, () => '');
  }

  return (
    <Column key={thread.id} grow gap="none" ground="paper">
      <OrderStrip about={thread} />
      <ChatMessages thread={thread} />
      <ChatNotice thread={thread} />
      <Composer id={thread.id} label={t('message')} onSend={sendDraft}>
        <IconButton icon="attach" label={t('attach')} onPress={() => setAttaching(true)} />
        {tools}
      </Composer>
      {attaching && <AttachSheet onUploaded={send} onClose={() => setAttaching(false)} />}
    </Column>
  );
}
