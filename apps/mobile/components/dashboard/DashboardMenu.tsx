import { hasAccess, type User } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { IconButton, type MenuItem, MenuSheet } from '@/components/ui';
import { type Place, usePlace } from './places';

export function DashboardMenu({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['dashboard', 'auth']);
  const place = usePlace();
  const [showing, setShowing] = useState<'menu' | 'signOut'>();
  const close = (): void => setShowing(undefined);
  const books = hasAccess('booker', user);

  const grouped = (group: string, names: (Place | false)[]): MenuItem[] =>
    names
      .filter((name) => name !== false)
      .map(place)
      .map(({ title, ...item }) => ({ ...item, label: title, group }));
  const items: MenuItem[] = [
    ...grouped(t('groups.trip'), books ? ['readiness', 'schedule', 'documents', 'family', 'saved'] : []),
    ...grouped(t('groups.account'), [
      'profile',
      books && user.walletEnabled && 'wallet',
      books && 'refunds',
      'settings',
      'privacy',
    ]),
    ...grouped(t('groups.app'), ['support', books && 'partner', 'about']),
    { label: t('auth:signOut.action'), icon: 'log-out', danger: true, onPress: () => setShowing('signOut') },
  ];

  return (
    <>
      <IconButton icon="menu" label={t('menu')} onPress={() => setShowing('menu')} />
      <MenuSheet side visible={showing === 'menu'} title={t('menu')} items={items} onClose={close} />
      {showing === 'signOut' && <SignOutDialog onClose={close} />}
    </>
  );
}
