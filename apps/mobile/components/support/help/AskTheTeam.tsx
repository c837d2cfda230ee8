import { chatPath } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewTicketSheet } from '@/components/support/tickets/NewTicketSheet';
import { Grid, IconTile, Section } from '@/components/ui';
import { useUser } from '@/hooks/use-session';

/** `question` is what was searched for, and becomes the subject of a new ticket. */
export function AskTheTeam({ question }: { question: string }): ReactElement {
  const { t } = useTranslation('help', { keyPrefix: 'ask' });
  const user = useUser();
  const [writing, setWriting] = useState(false);

  function writeTicket(): void {
    if (!user) router.push({ pathname: '/welcome', params: { next: '/help' } });
    else if (user.role === 'admin') router.push('/admin/tickets');
    else setWriting(true);
  }

  return (
    <Section title={t('title')}>
      <Grid maxColumns={2}>
        <IconTile
          icon="chatbubbles"
          title={t('chat')}
          subtitle={t('chatHint')}
          onPress={() => router.push(chatPath())}
        />
        <IconTile icon="help-buoy" title={t('ticket')} subtitle={t('ticketHint')} onPress={writeTicket} />
      </Grid>
      {writing && <NewTicketSheet subject={question} onClose={() => setWriting(false)} />}
    </Section>
  );
}
