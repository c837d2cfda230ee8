import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { Chat } from '@/components/support/chat/Chat';
import { TranscriptSkeleton } from '@/components/support/conversation/Transcript';
import { Loaded, Page } from '@/components/ui';
import { useThreadAbout } from '@/hooks/support/use-chat';
import { useUser } from '@/hooks/use-session';

function ChatWithTeam(): ReactElement {
  const { t } = useTranslation('chat');
  const { order } = useLocalSearchParams<{ order?: string }>();
  const page = { title: t('team'), back: '/help' };
  return (
    <Loaded query={useThreadAbout(order || undefined)} page={page} skeleton={<TranscriptSkeleton />}>
      {(thread) => (
        <Page {...page} scroll={false} ground="white" worksOffline>
          <Chat thread={thread} />
        </Page>
      )}
    </Loaded>
  );
}

export default function ChatScreen(): ReactElement {
  return (
    <RequireAccount>{useUser()?.role === 'admin' ? <Redirect href="/admin/chats" /> : <ChatWithTeam />}</RequireAccount>
  );
}
