import { useTranslation } from 'react-i18next';
import type { ConsoleSection } from '@/components/console/use-console-menu';
import { useUnreadPartnerChats } from '@/hooks/console/partner/use-partner-chats';
import { usePartnerOverview } from '@/hooks/console/partner/use-partner-console';
import { useUser } from '@/hooks/use-session';

export const sectionIcons = {
  offerings: 'pricetags',
  orders: 'file-tray-full',
  departures: 'airplane',
  quota: 'calendar',
  chats: 'chatbubbles',
  sales: 'stats-chart',
  reviews: 'star',
  company: 'people',
} as const;
export type SectionName = keyof typeof sectionIcons;

/** How much waits in each section. */
export function useSectionCounts(): Partial<Record<SectionName, number>> {
  return { orders: usePartnerOverview().data?.waitingOrders, chats: useUnreadPartnerChats() };
}

export function usePartnerSections(): ConsoleSection[] {
  const { t } = useTranslation('partner', { keyPrefix: 'sections' });
  const counts = useSectionCounts();
  const isStaff = useUser()?.staff;
  return [
    { href: '/partner', label: t('overview'), icon: 'speedometer' },
    ...(Object.keys(sectionIcons) as SectionName[])
      .filter((name) => name !== 'sales' || !isStaff)
      .map((name) => ({ href: `/partner/${name}`, label: t(name), icon: sectionIcons[name], count: counts[name] })),
  ];
}
