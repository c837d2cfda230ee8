import { useTranslation } from 'react-i18next';
import type { ConsoleSection } from '@/components/console/ConsolePage';

export function useAdminSections(): ConsoleSection[] {
  const { t } = useTranslation(['tabs', 'inbox', 'broadcast', 'faq']);
  return [
    { href: '/dashboard', label: t('dashboard'), icon: 'person' },
    { href: '/admin/chats', label: t('inbox:chats.title'), icon: 'chatbubbles' },
    { href: '/admin/tickets', label: t('inbox:tickets.title'), icon: 'help-buoy' },
    { href: '/admin/content/faq', label: t('faq:title'), icon: 'newspaper' },
    { href: '/admin/broadcast', label: t('broadcast:title'), icon: 'megaphone' },
  ];
}
