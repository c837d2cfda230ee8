import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { consoleOf } from '@/lib/consoles';

/** Opens a tab's screen, closing whatever lies over the tabs. */
export function goToTab(href: string): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** The `titleMenu` that switches between the Dashboard and the user's console. A pilgrim has none. */
export function useConsoleSwitch(current: 'dashboard' | 'console'): MenuItem[] | undefined {
  const { t } = useTranslation(['consoles', 'tabs']);
  const name = consoleOf(useUser());
  if (!name) return undefined;
  return [
    {
      label: t('tabs:dashboard'),
      icon: 'person',
      current: current === 'dashboard',
      onPress: () => goToTab('/dashboard'),
    },
    { label: t(name), icon: 'briefcase', current: current === 'console', onPress: () => goToTab(`/${name}`) },
  ];
}
