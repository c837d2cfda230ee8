import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import { useWide } from '@/components/ui';

export default function TabsLayout(): ReactElement {
  const tabBarPosition = useWide() ? 'left' : 'bottom';
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    />
  );
}
