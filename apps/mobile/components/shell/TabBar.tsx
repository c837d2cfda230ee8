import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { consoleOf } from '@/lib/consoles';
import { tabs } from '@/lib/shell/tabs';
import { TabButton } from './TabButton';

/** The tabs along the bottom of a phone. A desk has `SideRail`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('tabs');
  const current = state.routes[state.index];
  const consoleName = consoleOf(useUser());
  const consoleHome = state.routes.find(({ name }) => name === consoleName);

  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left };
  return (
    <Column role="navigation" aria-label={t('menu')} ground="olive" style={safeArea}>
      <Row role="tablist" gap="none" align="stretch">
        {tabs.map(({ name, icon }) => {
          const own = state.routes.find((candidate) => candidate.name === name);
          const route = name === 'dashboard' ? (consoleHome ?? own) : own;
          if (!route) return null;
          const selected = current === route || current === own;
          const open = (): void => {
            const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected && !press.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          return <TabButton key={name} name={name} icon={icon} selected={selected} onPress={open} />;
        })}
      </Row>
    </Column>
  );
}
