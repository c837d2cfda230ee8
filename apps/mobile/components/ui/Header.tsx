import { colors, sizes, space, widths } from '@sesafar/design-tokens';
import { type Href, router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentWidth } from './ContentWidth';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { type MenuItem, MenuSheet } from './Menu';
import { OnOlive } from './OnOlive';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBackButton } from './use-back-button';

const LARGEST_TITLE_SCALE = 1.25;

export interface HeaderProps {
  title: string;
  /** Sets the title in Fahkwang, for the product's name. */
  brand?: boolean;
  /** Where Back leads when the screen was opened from its own link. `false` hides Back. */
  back?: Href | false;
  /** In place of Back. */
  left?: ReactNode;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Makes the title drop down. */
  titleMenu?: readonly MenuItem[];
  /** Search and chips, on olive under the title. */
  band?: ReactNode;
}

export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

function BackArrow({ fallback }: { fallback?: Href }): ReactElement {
  const { t } = useTranslation('kit');
  // On a screen that was opened from its own link, Android's button would close the app.
  useBackButton(() => {
    goBack(fallback);
    return true;
  });
  return <IconButton icon="arrow-back" label={t('back')} onPress={() => goBack(fallback)} />;
}

export function Header({
  title,
  brand,
  back,
  left,
  actions,
  titleMenu,
  band,
  overSidebar,
}: HeaderProps & { overSidebar?: boolean }): ReactElement {
  const { t } = useTranslation('kit');
  const insets = useSafeAreaInsets();
  const [menuOpen, setMenuOpen] = useState(false);
  // Both sides are as wide as the actions, which keeps the title in the middle.
  const [actionsWidth, setActionsWidth] = useState(0);
  const heading = (
    <Text
      variant={brand ? 'heading' : 'bar'}
      level={1}
      tone="inverse"
      align="center"
      numberOfLines={2}
      maxScale={LARGEST_TITLE_SCALE}
    >
      {title}
    </Text>
  );

  return (
    <View role="banner" style={[styles.header, { paddingTop: insets.top }]}>
      <OnOlive value>
        <Row gap="xs" paddingX="xs" style={styles.bar}>
          <Row gap="none" style={{ minWidth: Math.max(sizes.target, actionsWidth) }}>
            {left ?? (back !== false && <BackArrow fallback={back} />)}
          </Row>
          <Row grow justify="center">
            {titleMenu ? (
              <Touchable aria-expanded={menuOpen} onPress={() => setMenuOpen(true)} style={styles.dropDown}>
                {heading}
                <Icon name="chevron-down" tone="inverse" />
              </Touchable>
            ) : (
              heading
            )}
          </Row>
          <Row
            gap="none"
            justify="end"
            style={styles.actions}
            onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width || actionsWidth)}
          >
            {actions}
          </Row>
        </Row>
        {band ? (
          <View style={overSidebar && styles.pastSidebar}>
            <ContentWidth paddingX="lg" style={styles.band}>
              {band}
            </ContentWidth>
          </View>
        ) : null}
      </OnOlive>
      {titleMenu && (
        <MenuSheet visible={menuOpen} title={t('switchTo')} items={titleMenu} onClose={() => setMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.olive },
  bar: { minHeight: sizes.header },
  dropDown: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs, minHeight: sizes.target },
  actions: { minWidth: sizes.target },
  band: { paddingBottom: space.md },
  pastSidebar: { paddingLeft: widths.sideMenu },
});
