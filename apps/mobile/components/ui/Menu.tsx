import { colors, radii, sizes, space, strokes, widths } from '@sesafar/design-tokens';
import { Fragment, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { List } from 'react-native-paper';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Drawer, Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { useDimming } from './use-dimming';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  count?: number;
  /** Where the user is now. */
  current?: boolean;
  danger?: boolean;
  /** A heading over the run of items that share it. */
  group?: string;
}

function MenuRow({
  label,
  icon,
  onPress,
  count = 0,
  current,
  danger,
  onLayout,
}: MenuItem & Pick<ViewProps, 'onLayout'>): ReactElement {
  const tone = danger ? 'wrong' : 'plain';
  const [pressProps, dimmed] = useDimming();
  return (
    <List.Item
      role="button"
      aria-current={current ? 'page' : undefined}
      onPress={() => onPress()}
      onLayout={onLayout}
      {...pressProps}
      left={() => <Icon name={icon} tone={tone} />}
      title={() => (
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      )}
      right={() => <Badge count={count} />}
      style={[styles.item, current && styles.current, dimmed]}
      containerStyle={styles.row}
      contentStyle={styles.words}
    />
  );
}

interface MenuRowsProps {
  items: readonly MenuItem[];
  onChoose?: () => void;
  onCurrentLayout?: ViewProps['onLayout'];
}

function MenuRows({ items, onChoose, onCurrentLayout }: MenuRowsProps): ReactElement {
  return (
    <View>
      {items.map((item, index) => (
        <Fragment key={item.label}>
          {item.group && item.group !== items[index - 1]?.group ? (
            <Text variant="caption" tone="muted" strong style={styles.group}>
              {item.group}
            </Text>
          ) : null}
          <MenuRow
            {...item}
            onLayout={item.current ? onCurrentLayout : undefined}
            onPress={() => {
              onChoose?.();
              item.onPress();
            }}
          />
        </Fragment>
      ))}
    </View>
  );
}

interface MenuSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  items: readonly MenuItem[];
  /** Comes in from the right, as a console's menu does on a phone. */
  side?: boolean;
}

export function MenuSheet({ items, side, ...sheet }: MenuSheetProps): ReactElement {
  const Frame = side ? Drawer : Sheet;
  return (
    <Frame {...sheet}>
      <MenuRows items={items} onChoose={sheet.onClose} />
    </Frame>
  );
}

/** A menu that stays open on a desk, for a page's `sidebar`. */
export function SideMenu({ label, items }: { label: string; items: readonly MenuItem[] }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  // Leaves room for the page's header above, and for a part of the next row below.
  const reveal: ViewProps['onLayout'] = ({ nativeEvent: { layout } }) =>
    scroller.current?.scrollTo({
      y: Math.max(0, layout.y + layout.height + 2 * sizes.target - height),
      animated: false,
    });
  return (
    <View role="navigation" aria-label={label} style={styles.side}>
      <ScrollView ref={scroller} contentContainerStyle={styles.sideContent}>
        <MenuRows items={items} onCurrentLayout={reveal} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingLeft: space.md,
    paddingRight: space.md,
    borderRadius: radii.control,
  },
  row: { alignItems: 'center', gap: space.md, marginVertical: 0 },
  words: { paddingLeft: 0 },
  current: { backgroundColor: colors.cream },
  group: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  side: {
    width: widths.sideMenu,
    borderRightWidth: strokes.outline,
    borderColor: colors.olive,
    backgroundColor: colors.white,
  },
  sideContent: { padding: space.md },
});
