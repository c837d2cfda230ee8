import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutDialog } from '@/components/account/auth/SignOutDialog';
import { useAccountMenu } from '@/components/account/use-account-menu';
import { IconButton, type MenuItem, MenuSheet } from '@/components/ui';

export function DashboardMenu(): ReactElement {
  const { t } = useTranslation(['dashboard', 'auth']);
  const [showing, setShowing] = useState<'menu' | 'signOut'>();
  const close = (): void => setShowing(undefined);
  const items: MenuItem[] = [
    ...useAccountMenu(),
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
