import type { IconName } from '@/lib/ui/icons';

/** `holds` names the pages that belong to a tab, by the first part of their path. */
export const tabs = [
  { name: 'index', icon: 'home', holds: ['', 'articles'] },
  {
    name: 'services',
    icon: 'storefront',
    holds: ['services', 'offerings', 'partners', 'saved', 'compare', 'checkout'],
  },
  {
    name: 'umrah',
    icon: 'kaaba',
    holds: ['umrah', 'prayer', 'quran', 'iqra', 'manasik', 'duas', 'tools', 'videos', 'explore', 'groups', 'lost'],
  },
  { name: 'orders', icon: 'receipt', holds: ['orders', 'pay', 'refunds'] },
  // It also takes every page that no other tab holds.
  { name: 'dashboard', icon: 'person', holds: [] },
] as const satisfies { name: string; icon: IconName; holds: string[] }[];

export type TabName = (typeof tabs)[number]['name'];

export function tabHolding(pathname: string): TabName {
  const [, first] = pathname.split('/');
  return tabs.find(({ holds }) => holds.some((page) => page === first))?.name ?? 'dashboard';
}
