import { colors, sizes, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import type { TabName } from '@/lib/shell/tabs';

interface TabButtonProps {
  name: TabName;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
  inRail?: boolean;
}

export function TabButton({ name, icon, selected, onPress, inRail }: TabButtonProps): ReactElement {
  const { t } = useTranslation('tabs');
  const tone = selected ? 'plain' : 'inverse';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, inRail ? styles.inRail : styles.inBar, selected && styles.selected]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size="lg" tone={tone} />
      </View>
      {/* Five labels fill a small phone's width as they are. */}
      <Text variant="caption" strong tone={tone} maxScale={inRail ? 1.4 : 1} numberOfLines={1}>
        {t(name)}
      </Text>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  tab: { ...centred, gap: space.xxs, minHeight: sizes.tabBar },
  inBar: { flex: 1 },
  inRail: { paddingVertical: space.lg },
  selected: { backgroundColor: colors.cream },
  icon: { ...centred, height: space.xl + space.xxs },
});
