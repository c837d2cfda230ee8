import type { Ticket } from '@sesafar/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachButton } from '@/components/support/chat/AttachButton';
import { Attachment } from '@/components/support/chat/Attachment';
import { useQueuedEntries } from '@/components/support/chat/use-queued-entries';
import { Composer } from '@/components/support/conversation/Composer';
import { ContextBar } from '@/components/support/conversation/ContextBar';
import { OrderStrip } from '@/components/support/conversation/OrderStrip';
import { Transcript } from '@/components/support/conversation/Transcript';
import { Column, ContentWidth, Row, Text } from '@/components/ui';
import { useSide, useTeamNames } from '@/hooks/support/use-support';
import { useTicketChange } from '@/hooks/support/use-tickets';
import { toastError } from '@/lib/toast-error';
import { editReplyDraft } from '@/stores/reply-drafts';
import { TicketStateTag } from './TicketStateTag';

/** The subject does not scroll away, so it must leave room for the replies. */
const LARGEST_SUBJECT_SCALE = 1.25;

interface TicketRepliesProps {
  ticket: Ticket;
  /** Above the composer. */
  notice?: ReactNode;
  /** Icon buttons in the composer. */
  tools?: ReactNode;
}

/** A ticket from either side, filling its parent. */
export function TicketReplies({ ticket, notice, tools }: TicketRepliesProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { id, userId, subject, body, state, replies, createdAt } = ticket;
  const onTeam = useSide(ticket) !== 'asker';
  const queued = useQueuedEntries(id);
  const teamNames = useTeamNames();
  const replying = useTicketChange('replyToTicket');
  const question = { ...ticket, senderId: userId, fromTeam: false, text: body, sentAt: createdAt };
  const entries = [question, ...replies].map(({ attachmentKey, attachmentType, ...reply }) => ({
    id: reply.id,
    text: reply.text,
    sentAt: reply.sentAt,
    attachment: attachmentKey && attachmentType && (
      <Attachment
        route="getTicketAttachment"
        id={id}
        fileKey={attachmentKey}
        mediaType={attachmentType}
        temporary={onTeam}
      />
    ),
    own: reply.fromTeam === onTeam,
    author: teamNames.get(reply.senderId),
  }));
  const reply = (text: string): void =>
    void replying.mutateAsync({ id, text }).then(() => editReplyDraft(id, () => ''), toastError);

  return (
    <Column key={id} grow gap="none" ground="paper">
      <ContextBar>
        <Row paddingY="md">
          <Text grow strong level={2} maxScale={LARGEST_SUBJECT_SCALE}>
            {subject}
          </Text>
          <TicketStateTag state={state} />
        </Row>
      </ContextBar>
      <OrderStrip about={ticket} />
      <Transcript entries={[...queued, ...entries.reverse()]} />
      {notice ? (
        <ContentWidth paddingX="lg" paddingY="sm">
          {notice}
        </ContentWidth>
      ) : null}
      <Composer id={id} label={t('reply')} busy={replying.isPending} onSend={reply}>
        <AttachButton to={{ threadId: id, toTicket: true }} />
        {tools}
      </Composer>
    </Column>
  );
}
