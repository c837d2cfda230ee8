import { useTranslation } from 'react-i18next';
import type { ConsoleSection } from '@/components/console/use-console-menu';
import { usePartnerOverview } from '@/hooks/console/partner/use-partner-console';

export const sectionIcons = {
  offerings: 'pricetags',
  orders: 'file-tray-full',
  quota: 'calendar',
  sales: 'stats-chart',
  reviews: 'star',
} as const;
export type SectionName = keyof typeof sectionIcons;

export function usePartnerSections(): ConsoleSection[] {
  const { t } = useTranslation('partner', { keyPrefix: 'sections' });
  const waiting = usePartnerOverview().data?.waitingOrders;
  return [
    { href: '/partner', label: t('overview'), icon: 'speedometer' },
    ...(Object.keys(sectionIcons) as SectionName[]).map((name) => ({
      href: `/partner/${name}`,
      label: t(name),
      icon: sectionIcons[name],
      count: name === 'orders' ? waiting : undefined,
    })),
  ];
}
