import type { ChatThread } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { ContentWidth, Notice, useLargeText } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { useSocketConnected } from '@/hooks/use-socket';

/** The socket drops for a moment whenever its token is renewed, which is not worth a warning. */
const GRACE_MS = 1500;

/** Says, above the composer, that the connection is down or that the chat was closed. */
export function ChatNotice({ thread }: { thread: ChatThread }): ReactElement | null {
  const { t } = useTranslation(['chat', 'errors']);
  const brief = useLargeText();
  const connected = useSocketConnected();
  const [lately] = useDebounce(connected, GRACE_MS);
  const offline = !useOnline() || !(connected || lately);
  if (!offline && thread.open) return null;
  return (
    <ContentWidth role="status" paddingX="lg" paddingY="sm">
      {offline ? (
        <Notice
          tone="waiting"
          icon="cloud-offline"
          title={t('errors:offline')}
          body={brief ? undefined : t('offline')}
        />
      ) : (
        <Notice tone="good" body={t('closed')} />
      )}
    </ContentWidth>
  );
}
