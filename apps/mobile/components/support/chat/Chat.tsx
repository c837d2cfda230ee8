import type { ChatThread } from '@sesafar/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '@/components/support/conversation/Composer';
import { ContextBar } from '@/components/support/conversation/ContextBar';
import { OrderStrip } from '@/components/support/conversation/OrderStrip';
import { Column, IconText } from '@/components/ui';
import { useSide } from '@/hooks/support/use-support';
import { queueText } from '@/lib/support/keep-sending';
import { editReplyDraft } from '@/stores/reply-drafts';
import { AttachButton } from './AttachButton';
import { ChatMessages } from './ChatMessages';
import { ChatNotice } from './ChatNotice';

/** A thread from any side, filling its parent. `tools` stand beside the paper clip. */
export function Chat({ thread, tools }: { thread: ChatThread; tools?: ReactNode }): ReactElement {
  const { t } = useTranslation('chat');
  const to = { threadId: thread.id };
  const takesPart = useSide(thread) !== 'onlooker';

  function sendDraft(text: string): void {
    queueText(to, text);
    editReplyDraft(thread.id, () => '');
  }

  return (
    <Column key={thread.id} grow gap="none" ground="paper">
      <OrderStrip about={thread} />
      {thread.with === 'partner' && takesPart && (
        <ContextBar>
          <Column paddingY="sm">
            <IconText icon="eye-outline" variant="caption" tone="muted">
              {t('teamReads')}
            </IconText>
          </Column>
        </ContextBar>
      )}
      <ChatMessages thread={thread} />
      <ChatNotice thread={thread} />
      {takesPart && (thread.open || thread.with === 'team') && (
        <Composer id={thread.id} label={t('message')} onSend={sendDraft}>
          <AttachButton to={to} />
          {tools}
        </Composer>
      )}
    </Column>
  );
}
