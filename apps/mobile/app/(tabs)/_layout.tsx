import { useIsFocused } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import { type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TabBar } from '@/components/shell/TabBar';
import { useWide } from '@/components/ui';

/** A browser would go on painting the tabs that lie under the open one. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</View>;
}

export default function TabsLayout(): ReactElement {
  const wide = useWide();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => !wide && <TabBar {...props} />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{ headerShown: false }}
    />
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { ...Platform.select<object>({ web: { visibility: 'hidden' } }) },
});
