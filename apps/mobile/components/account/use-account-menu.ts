import { type Href, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/ui';
import { useIsBooker, useUser } from '@/hooks/use-session';
import { type Destination, destinations } from './destinations';

/** The same menu as a phone's drawer and as a desk's sidebar. */
export function useAccountMenu(open: (href: Href) => void): MenuItem[] {
  const { t } = useTranslation('dashboard');
  const pathname = usePathname();
  const books = useIsBooker();
  const isStaff = useUser()?.staff === true;
  const hasWallet = useUser()?.walletEnabled === true;

  const grouped = (group: string, names: (Destination | false)[]): MenuItem[] =>
    names
      .filter((name) => name !== false)
      .map((name) => {
        const { icon, href } = destinations[name];
        const current = href === pathname;
        return { group, icon, current, label: t(`destinations.${name}`), onPress: () => !current && open(href) };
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
