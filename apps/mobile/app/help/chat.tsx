import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { CallOtherSide } from '@/components/support/chat/CallOtherSide';
import { Chat } from '@/components/support/chat/Chat';
import { TranscriptSkeleton } from '@/components/support/conversation/Transcript';
import { Loaded, Page } from '@/components/ui';
import { useThreadAbout } from '@/hooks/support/use-chat';
import { useUser } from '@/hooks/use-session';

function OwnChat(): ReactElement {
  const { t } = useTranslation('chat');
  const { order, with: linked } = useLocalSearchParams<{ order?: string; with?: string }>();
  const party = order && linked === 'partner' ? linked : undefined;
  const page = party ? { title: t('button'), back: `/orders/${order}` } : { title: t('team'), back: '/help' };
  return (
    <Loaded query={useThreadAbout(order || undefined, party)} page={page} skeleton={<TranscriptSkeleton />}>
      {(thread) => (
        <Page
          {...page}
          title={thread.partnerName ?? page.title}
          actions={party && order && <CallOtherSide orderId={order} />}
          scroll={false}
          ground="white"
          worksOffline
        >
          <Chat thread={thread} />
        </Page>
      )}
    </Loaded>
  );
}

export default function ChatScreen(): ReactElement {
  return (
    <RequireAccount>{useUser()?.role === 'admin' ? <Redirect href="/admin/chats" /> : <OwnChat />}</RequireAccount>
  );
}
