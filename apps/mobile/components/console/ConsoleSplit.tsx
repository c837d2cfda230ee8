import { space } from '@sesafar/design-tokens';
import { usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitView, useWide } from '@/components/ui';
import { ConsoleHeading, type ConsoleHeadingProps, ConsolePage, type ConsolePageProps } from './ConsolePage';

export interface ConsoleSplitProps extends ConsoleHeadingProps, Pick<ConsolePageProps, 'query'> {
  /** Scrolls by itself: usually a `PagedList`, with its filters as the `header`. */
  list: ReactNode;
  /** What is open, in a `DetailPane`. */
  detail: ReactNode;
  /** A phone's header while the detail is open. */
  detailHeader: Pick<ConsolePageProps, 'title' | 'action' | 'back'>;
  /** Beside the list while nothing is open. */
  placeholder?: ReactNode;
  listFills?: boolean;
}

/** A section that shows a list beside its detail on a desk, and one after the other on a phone. */
export function ConsoleSplit({
  list,
  detail,
  detailHeader,
  placeholder,
  listFills,
  ...page
}: ConsoleSplitProps): ReactElement {
  const pathname = usePathname();
  const opened = detail ? { action: undefined, back: pathname, ...detailHeader } : {};
  const titled = (
    <>
      <View style={useWide() && styles.heading}>
        <ConsoleHeading title={page.title} action={page.action} />
      </View>
      {list}
    </>
  );
  return (
    <ConsolePage {...page} {...opened} scroll={false}>
      <SplitView list={titled} detail={detail} placeholder={placeholder} listFills={listFills} />
    </ConsolePage>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.lg, paddingHorizontal: space.lg } });
