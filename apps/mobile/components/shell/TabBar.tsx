import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { colors, sizes, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { art } from '@/assets/art';
import { Icon, type IconName, Picture, Text, Touchable, useWide } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { consoleOf } from '@/lib/consoles';

const tabs = [
  { name: 'index', icon: 'home' },
  { name: 'services', icon: 'storefront' },
  { name: 'umrah', icon: 'kaaba' },
  { name: 'orders', icon: 'receipt' },
  { name: 'dashboard', icon: 'person' },
] as const satisfies { name: string; icon: IconName }[];

/** Along the bottom of a phone, and a rail at the left of a desk. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation('tabs');
  const wide = useWide();
  const current = state.routes[state.index];
  const consoleName = consoleOf(useUser());
  const consoleHome = state.routes.find(({ name }) => name === consoleName);
  // On a desk a console brings its own menu.
  if (wide && current === consoleHome) return null;

  const safeArea = { paddingTop: wide ? insets.top : 0, paddingBottom: insets.bottom, paddingLeft: insets.left };
  return (
    <View role="navigation" aria-label={t('menu')} style={[styles.bar, wide && styles.rail, safeArea]}>
      {wide && (
        <View style={styles.seal}>
          <Picture source={art.seal} size={sizes.disc} radius="round" />
        </View>
      )}
      <View role="tablist" style={!wide && styles.row}>
        {tabs.map(({ name, icon }) => {
          const own = state.routes.find((candidate) => candidate.name === name);
          const route = name === 'dashboard' ? (consoleHome ?? own) : own;
          if (!route) return null;
          const selected = current === route || current === own;
          const tone = selected ? 'plain' : 'inverse';
          const open = (): void => {
            const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected && !press.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={open}
              style={[styles.tab, wide ? styles.railTab : styles.barTab, selected && styles.selected]}
            >
              <View style={styles.icon}>
                <Icon name={icon} size="lg" tone={tone} />
              </View>
              {/* Five labels fill a small phone's width as they are. */}
              <Text variant="caption" strong tone={tone} maxScale={wide ? 1.4 : 1} numberOfLines={1}>
                {t(name)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.olive },
  rail: { borderRightWidth: strokes.hairline, borderColor: colors.oliveLight },
  seal: { ...centred, height: sizes.header },
  row: { flexDirection: 'row' },
  tab: { ...centred, gap: space.xxs, minHeight: sizes.tabBar },
  barTab: { flex: 1 },
  railTab: { width: sizes.rail, paddingVertical: space.lg },
  selected: { backgroundColor: colors.cream },
  icon: { ...centred, height: space.xl + space.xxs },
});
