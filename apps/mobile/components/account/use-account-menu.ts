import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/ui';
import { useIsBooker, useUser } from '@/hooks/use-session';
import { type Destination, destinations } from './destinations';

export function useAccountMenu(): MenuItem[] {
  const { t } = useTranslation('dashboard');
  const books = useIsBooker();
  const isStaff = useUser()?.staff === true;
  const hasWallet = useUser()?.walletEnabled === true;

  const grouped = (group: string, names: (Destination | false)[]): MenuItem[] =>
    names
      .filter((name) => name !== false)
      .map((name) => {
        const { icon, href } = destinations[name];
        return { group, icon, label: t(`destinations.${name}`), onPress: () => router.navigate(href) };
      });

  return [
    ...grouped(t('groups.trip'), books ? ['readiness', 'schedule', 'documents', 'family', 'saved', 'reading'] : []),
    ...grouped(t('groups.account'), [
      'profile',
      books && hasWallet && 'wallet',
      books && 'refunds',
      'settings',
      'privacy',
    ]),
    ...grouped(t('groups.app'), ['support', books && !isStaff && 'partner', 'about']),
  ];
}
