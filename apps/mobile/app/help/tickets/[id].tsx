import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { TranscriptSkeleton } from '@/components/support/conversation/Transcript';
import { TicketNextStep } from '@/components/support/tickets/TicketNextStep';
import { TicketReplies } from '@/components/support/tickets/TicketReplies';
import { Loaded, Page } from '@/components/ui';
import { useTicket } from '@/hooks/support/use-tickets';

function OwnTicket(): ReactElement {
  const { t } = useTranslation('tickets');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTicket(id)} page={{ title: t('one'), back: '/help' }} skeleton={<TranscriptSkeleton />}>
      {(ticket) => (
        <Page title={t('numbered', { number: ticket.number })} back="/help" scroll={false} ground="white">
          <TicketReplies ticket={ticket} notice={<TicketNextStep ticket={ticket} />} />
        </Page>
      )}
    </Loaded>
  );
}

export default function TicketScreen(): ReactElement {
  return (
    <RequireAccount>
      <OwnTicket />
    </RequireAccount>
  );
}
