import type { ChatThread } from '@sesafar/contract';
import { IN_TOUCH_DAYS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentWidth, Notice, useLargeText } from '@/components/ui';
import { useSide } from '@/hooks/support/use-support';
import { useOnline } from '@/hooks/use-online';

function useNotice(thread: ChatThread): ReactElement | undefined {
  const { t } = useTranslation(['chat', 'errors']);
  const [side, online, brief] = [useSide(thread), useOnline(), useLargeText()];
  if (side === 'onlooker') return <Notice icon="eye-outline" body={t('readOnly', { partner: thread.partnerName })} />;
  if (!thread.open && thread.with === 'partner') return <Notice body={t('ended', { days: IN_TOUCH_DAYS })} />;
  if (!online)
    return (
      <Notice tone="waiting" icon="cloud-offline" title={t('errors:offline')} body={brief ? undefined : t('offline')} />
    );
  return thread.open ? undefined : <Notice tone="good" body={t('closed')} />;
}

/** Says, below the messages, why nothing can be sent now, or that the chat was closed. */
export function ChatNotice({ thread }: { thread: ChatThread }): ReactElement | null {
  const notice = useNotice(thread);
  if (!notice) return null;
  return (
    <ContentWidth role="status" paddingX="lg" paddingY="sm">
      {notice}
    </ContentWidth>
  );
}
