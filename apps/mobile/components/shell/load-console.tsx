import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { PartnerGate } from '@/components/console/partner/PartnerGate';
import { Bundled } from '@/components/ui';
import { useBundled } from '@/hooks/use-bundled';
import type * as Screens from './console-screens';

interface ConsoleScreensProps {
  of: 'admin' | 'partner';
  children: (screens: typeof Screens) => ReactNode;
}

/** A browser fetches the consoles when one first opens, so that pilgrims do not wait for them. */
function ConsoleScreens({ of, children }: ConsoleScreensProps): ReactElement {
  const { t } = useTranslation('consoles');
  return (
    <Bundled query={useBundled(['consoles'], () => import('./console-screens'))} page={{ title: t(of), back: false }}>
      {children}
    </Bundled>
  );
}

export function adminScreen(name: Screens.AdminScreenName): ComponentType {
  return () => (
    <RequireAccount roles={['admin']}>
      <ConsoleScreens of="admin">{({ AdminScreen }) => <AdminScreen name={name} />}</ConsoleScreens>
    </RequireAccount>
  );
}

export function partnerScreen(name: Screens.PartnerScreenName): ComponentType {
  return () => (
    <PartnerGate>
      {(partner) => (
        <ConsoleScreens of="partner">
          {({ PartnerScreen }) => <PartnerScreen name={name} partner={partner} />}
        </ConsoleScreens>
      )}
    </PartnerGate>
  );
}

export function JoinScreen(): ReactElement {
  return (
    <RequireAccount>
      <ConsoleScreens of="partner">{({ JoinPage }) => <JoinPage />}</ConsoleScreens>
    </RequireAccount>
  );
}
