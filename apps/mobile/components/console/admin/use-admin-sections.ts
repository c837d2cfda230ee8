import type { QueueName } from '@sesafar/contract';
import { useTranslation } from 'react-i18next';
import type { ConsoleSection } from '@/components/console/use-console-menu';
import { useQueues } from '@/hooks/console/admin/use-admin';
import { queuePlaces } from './queue-places';

/** The console's menu. A section counts the queues that open in it. */
export function useAdminSections(): ConsoleSection[] {
  const { t } = useTranslation(['admin', 'inbox', 'reportQueue', 'content', 'broadcast']);
  const waiting = Object.entries(useQueues().data ?? {});
  const [queues, accounts, operator] = [t('groups.queues'), t('groups.accounts'), t('groups.operator')];
  const sections: ConsoleSection[] = [
    { href: '/admin', label: t('sections.overview'), icon: 'speedometer' },
    { href: '/admin/verification', label: t('sections.verification'), icon: 'shield-checkmark', group: queues },
    { href: '/admin/orders', label: t('sections.orders'), icon: 'receipt', group: queues },
    { href: '/admin/refunds', label: t('sections.refunds'), icon: 'arrow-undo', group: queues },
    { href: '/admin/payouts', label: t('sections.payouts'), icon: 'cash', group: queues },
    { href: '/admin/chats', label: t('inbox:chats.title'), icon: 'chatbubbles', group: queues },
    { href: '/admin/tickets', label: t('inbox:tickets.title'), icon: 'help-buoy', group: queues },
    { href: '/admin/reports', label: t('reportQueue:title'), icon: 'flag', group: queues },
    { href: '/admin/partners', label: t('sections.partners'), icon: 'briefcase', group: accounts },
    { href: '/admin/people', label: t('sections.people'), icon: 'people', group: accounts },
    { href: '/admin/wallets', label: t('sections.wallets'), icon: 'wallet', group: accounts },
    { href: '/admin/finance', label: t('sections.finance'), icon: 'calculator', group: operator },
    { href: '/admin/content', label: t('content:title'), icon: 'newspaper', group: operator },
    { href: '/admin/broadcast', label: t('broadcast:title'), icon: 'megaphone', group: operator },
    { href: '/admin/audit', label: t('sections.audit'), icon: 'time', group: operator },
  ];
  const countIn = (href: string): number =>
    waiting
      .filter(([name]) => queuePlaces[name as QueueName].href.split('?')[0] === href)
      .reduce((total, [, { count }]) => total + count, 0);
  return sections.map((section) => ({ ...section, count: countIn(section.href) }));
}
