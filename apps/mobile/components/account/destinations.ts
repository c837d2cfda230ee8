import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui';

/** Where the Dashboard leads, from its tiles, its rows and its menu alike. */
export const destinations = {
  orders: { icon: 'receipt', href: '/orders' },
  documents: { icon: 'document-text', href: '/documents' },
  family: { icon: 'people', href: '/family' },
  wallet: { icon: 'wallet', href: '/wallet' },
  notifications: { icon: 'notifications', href: '/notifications' },
  support: { icon: 'help-buoy', href: '/help' },
  readiness: { icon: 'checkmark-done', href: '/readiness' },
  schedule: { icon: 'calendar', href: '/schedule' },
  saved: { icon: 'heart', href: '/saved' },
  reading: { icon: 'bookmark', href: '/articles/saved' },
  refunds: { icon: 'arrow-undo', href: '/refunds' },
  profile: { icon: 'person', href: '/profile' },
  settings: { icon: 'text', href: '/settings' },
  privacy: { icon: 'shield-checkmark', href: '/privacy' },
  partner: { icon: 'briefcase', href: '/partner/apply' },
  about: { icon: 'information-circle', href: '/about' },
} as const satisfies Record<string, { icon: IconName; href: Href }>;

export type Destination = keyof typeof destinations;

export function useDestination(): (destination: Destination) => { icon: IconName; title: string; onPress: () => void } {
  const { t } = useTranslation('dashboard');
  return (destination) => ({
    icon: destinations[destination].icon,
    title: t(`destinations.${destination}`),
    onPress: () => router.navigate(destinations[destination].href),
  });
}

/** What everyone can open, with or without an account. */
export const openToAll: Destination[] = ['settings', 'support', 'privacy', 'about'];
