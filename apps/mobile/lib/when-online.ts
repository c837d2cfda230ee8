import { onlineManager } from '@tanstack/react-query';
import { toast } from '@/components/ui';
import { i18n } from './i18n';

/** For a button that leads to moving money or seats. Offline it says so at once, and nothing is queued. */
export function whenOnline(act: () => void): () => void {
  return () => (onlineManager.isOnline() ? act() : toast(i18n.t('offline', { ns: 'errors' }), { tone: 'wrong' }));
}
