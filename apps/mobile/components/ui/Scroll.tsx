import { colors } from '@sesafar/design-tokens';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { RefreshControl, type RefreshControlProps, ScrollView, StyleSheet } from 'react-native';
import { useOnline } from '@/hooks/use-online';
import { ContentWidth } from './ContentWidth';

export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = (): void => {
    setPulled(true);
    void onRefresh().finally(() => setPulled(false));
  };
  // Offline, a refetch waits for the network, and the wheel must not turn that long.
  return (
    <RefreshControl
      refreshing={pulled && online}
      onRefresh={refresh}
      tintColor={colors.olive}
      colors={[colors.olive]}
    />
  );
}

export interface ScrollProps {
  children?: ReactNode;
  /** Runs from edge to edge above the content. */
  hero?: ReactNode;
  padded?: boolean;
  /** Puts short content in the middle of the screen. */
  centred?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** The scrolling body of a page or a pane. */
export function Scroll({ children, hero, padded = true, centred, onRefresh, scrollRef }: ScrollProps): ReactElement {
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={styles.fill}
    >
      {hero}
      <ContentWidth
        padding={padded ? 'lg' : 'none'}
        gap={padded ? 'lg' : 'none'}
        justify={centred ? 'center' : 'start'}
        style={styles.fill}
      >
        {children}
      </ContentWidth>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
