import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/ui';
import { useGoToTab } from '@/hooks/use-open-tab';
import { useUser } from '@/hooks/use-session';
import { consoleOf } from '@/lib/consoles';

/** The `titleMenu` that switches between the Dashboard and the user's console. A pilgrim has none. */
export function useConsoleSwitch(current: 'dashboard' | 'console'): MenuItem[] | undefined {
  const { t } = useTranslation(['consoles', 'tabs']);
  const name = consoleOf(useUser());
  const goToTab = useGoToTab();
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
