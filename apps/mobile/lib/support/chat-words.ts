import type { ChatThread } from '@sesafar/contract';
import { i18n } from '@/lib/i18n';

/** A thread's last message, for its row in a list. */
export function previewOf({ lastMessage }: ChatThread): string {
  if (lastMessage?.removed) return i18n.t('removed', { ns: 'chat' });
  return lastMessage?.text || i18n.t(lastMessage ? 'attachment' : 'empty.team.title', { ns: 'chat' });
}
