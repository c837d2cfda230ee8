import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { colors, strokes } from '@sesafar/design-tokens';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { ContentWidth, type PageWidth, PageWidthContext } from './ContentWidth';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { LoadedQuery, type QueryState } from './query-state';
import { Scroll, type ScrollProps } from './Scroll';
import { useDocumentTitle } from './use-document-title';
import { useKeyboardHeight } from './use-keyboard-height';
import { useWide } from './use-wide';

export interface PageProps extends HeaderProps, ScrollProps {
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Shown at the left on a desk only. */
  sidebar?: ReactNode;
  /** Turn it off around anything that scrolls by itself, which then fills the page. */
  scroll?: boolean;
  width?: PageWidth;
  ground?: 'paper' | 'cream' | 'white' | 'black';
  /** What pulling refreshes, and the offline banner dates. By default, that of the `Loaded` around the page. */
  query?: QueryState;
  /** For a screen that needs no network, and so no offline banner. */
  worksOffline?: boolean;
}

export function Page(props: PageProps): ReactElement {
  const loaded = useContext(LoadedQuery);
  const { footer, sidebar, scroll = true, width = 'reading', ground = 'paper', query = loaded, worksOffline } = props;
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const overTabBar = useContext(BottomTabBarHeightContext) !== undefined && !wide;
  const overKeyboard = useKeyboardHeight() > 0;
  const homeBar = { paddingBottom: overTabBar || overKeyboard ? 0 : insets.bottom };
  useDocumentTitle(props.title);

  return (
    <PageWidthContext value={width}>
      <AboveKeyboard style={[styles.fill, { backgroundColor: colors[ground] }]}>
        <Header {...props} overSidebar={wide && Boolean(sidebar)} />
        <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
          {wide && sidebar}
          <View role="main" style={[styles.fill, !footer && homeBar]}>
            {!worksOffline && <OfflineBanner query={query} />}
            {scroll ? (
              <Scroll {...props} onRefresh={props.onRefresh ?? query?.refetch} />
            ) : (
              <View style={styles.fill}>{props.children}</View>
            )}
            {footer ? (
              <View style={[styles.footer, homeBar]}>
                <ContentWidth paddingX="lg" paddingY="md">
                  {footer}
                </ContentWidth>
              </View>
            ) : null}
          </View>
        </View>
      </AboveKeyboard>
    </PageWidthContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  footer: { borderTopWidth: strokes.outline, borderColor: colors.olive, backgroundColor: colors.white },
});
