import { colors, space, strokes, widths } from '@sesafar/design-tokens';
import { usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Scroll, type ScrollProps, SplitView, useWide } from '@/components/ui';
import { ConsoleHeading, ConsolePage, type ConsolePageProps } from './ConsolePage';

export interface ConsoleSplitProps extends Pick<ConsolePageProps, 'sections' | 'title' | 'action' | 'query'> {
  /** Scrolls by itself: usually a `PagedList`, with its filters as the `header`. */
  list: ReactNode;
  /** The item that `useChosen` names, in a `DetailPane`. */
  detail: ReactNode;
  /** A phone's title while the detail is open. */
  detailTitle: string;
  /** Beside the list while nothing is chosen. */
  placeholder: ReactNode;
}

/** A section that shows a list beside the chosen item on a desk, and one after the other on a phone. */
export function ConsoleSplit({ list, detail, detailTitle, placeholder, ...page }: ConsoleSplitProps): ReactElement {
  const wide = useWide();
  const pathname = usePathname();
  const opened = detail ? { title: detailTitle, action: undefined, back: pathname } : {};
  const titled = (
    <>
      {wide && (
        <View style={styles.heading}>
          <ConsoleHeading title={page.title} action={page.action} />
        </View>
      )}
      {list}
    </>
  );
  return (
    <ConsolePage {...page} {...opened} scroll={false} width="wide">
      <SplitView list={titled} detail={detail} placeholder={placeholder} />
    </ConsolePage>
  );
}

export function PaneFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.footer}>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

/** The scrolling side of a `ConsoleSplit`, with its buttons pinned below. */
export function DetailPane({ footer, ...scroll }: ScrollProps & { footer?: ReactNode }): ReactElement {
  return (
    <>
      <Scroll {...scroll} />
      {footer ? <PaneFooter>{footer}</PaneFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingHorizontal: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: strokes.outline,
    borderColor: colors.olive,
    backgroundColor: colors.white,
  },
  buttons: { width: '100%', maxWidth: widths.form, alignSelf: 'flex-end' },
});
