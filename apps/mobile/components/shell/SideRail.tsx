import { colors, sizes, strokes } from '@sesafar/design-tokens';
import { usePathname } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { art } from '@/assets/art';
import { Picture } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useUser } from '@/hooks/use-session';
import { type ConsoleName, consoleOf, isConsolePage } from '@/lib/consoles';
import { tabHolding, type TabName, tabs } from '@/lib/shell/tabs';
import { useFullScreen } from '@/stores/full-screen';
import { TabButton } from './TabButton';

const Tabs = memo(function Tabs({ here, consoleName }: { here: TabName; consoleName?: ConsoleName }): ReactElement {
  const { t } = useTranslation('tabs');
  const insets = useSafeAreaInsets();
  const openTab = useOpenTab();
  return (
    <View
      role="navigation"
      aria-label={t('menu')}
      style={[styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]}
    >
      <View style={styles.seal}>
        <Picture source={art.seal} size={sizes.disc} radius="round" />
      </View>
      <ScrollView role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon }) => (
          <TabButton
            key={name}
            inRail
            name={name}
            icon={icon}
            selected={name === here}
            onPress={() => openTab(name === 'dashboard' ? (consoleName ?? name) : name)}
          />
        ))}
      </ScrollView>
    </View>
  );
});

/** The tabs on a desk. It stands beside the whole stack of pages, and gives way to a console's own menu. */
export function SideRail(): ReactElement | null {
  const pathname = usePathname();
  const consoleName = consoleOf(useUser());
  const fullScreen = useFullScreen();
  // A partner who awaits approval has no menu yet. The console's gate fetches this.
  const { data: partner } = useApiQuery('getPartnerApplication', undefined, { enabled: false });
  const hasMenu = consoleName && isConsolePage(consoleName, pathname) && partner?.verified !== false;
  if (hasMenu || fullScreen || pathname === '/welcome') return null;
  return <Tabs here={tabHolding(pathname)} consoleName={consoleName} />;
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: strokes.hairline, borderColor: colors.oliveLight, backgroundColor: colors.olive },
  seal: { alignItems: 'center', justifyContent: 'center', height: sizes.header },
  tabs: { width: sizes.rail - strokes.hairline },
});
