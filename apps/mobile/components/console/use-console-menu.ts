import { router, usePathname } from 'expo-router';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/ui';
import { useGoToTab } from '@/hooks/use-open-tab';
import { useUser } from '@/hooks/use-session';
import { consoleOf } from '@/lib/consoles';

/** A line of a console's menu. The first is its home. */
export interface ConsoleSection extends Pick<MenuItem, 'label' | 'icon' | 'count' | 'group'> {
  href: string;
}

/** Each console supplies its own. */
export const ConsoleSections = createContext<ConsoleSection[]>([]);

/** The name and the menu of the user's console. */
export function useConsoleMenu(): { name: string; items: MenuItem[] } {
  const { t } = useTranslation('consoles');
  const pathname = usePathname();
  const goToTab = useGoToTab();
  const role = consoleOf(useUser()) ?? 'partner';
  const sections = use(ConsoleSections);
  const [home] = sections;
  const here = sections.findLast(({ href }) => `${pathname}/`.startsWith(`${href}/`));

  // Sections take each other's place, so that a day's work does not pile up as open screens.
  function open(section: ConsoleSection): void {
    if (section.href === pathname) return;
    if (section === home) goToTab(section.href);
    else if (here === home) router.push(section.href);
    else router.dismissTo(section.href);
  }

  return {
    name: t(role),
    items: sections.map((section) => ({ ...section, current: section === here, onPress: () => open(section) })),
  };
}
