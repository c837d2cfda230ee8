import { colors, sizes, space } from '@sesafar/design-tokens';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Column, ContentWidth, Row, Skeleton, Text } from '@/components/ui';
import { formatPastDay, isSameDay } from '@/lib/elapsed';
import { Bubble, type BubbleProps } from './Bubble';

export type TranscriptEntry = BubbleProps & { id: string };

interface TranscriptProps {
  /** Newest first. */
  entries: readonly TranscriptEntry[];
  /** Above the oldest. */
  top?: ReactElement;
  onTopReached?: () => void;
}

// FlashList cannot be inverted, which is what holds a list at its newest row as pages, pictures and the keyboard arrive.
export function Transcript({ entries, top, onTopReached }: TranscriptProps): ReactElement {
  const list = useRef<FlatList<TranscriptEntry>>(null);
  const newestOwnId = entries.find(({ own }) => own)?.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [newestOwnId]);

  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={entries}
      renderItem={({ item, index }) => (
        <ContentWidth paddingX="lg" style={styles.entry}>
          {!isSameDay(item.sentAt, entries[index + 1]?.sentAt) && (
            <Text variant="caption" tone="muted" align="center">
              {formatPastDay(item.sentAt)}
            </Text>
          )}
          <Bubble {...item} />
        </ContentWidth>
      )}
      ListFooterComponent={<ContentWidth padding="lg">{top}</ContentWidth>}
      onEndReached={onTopReached}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

export function TranscriptSkeleton(): ReactElement {
  return (
    <Column>
      {(['end', 'start', 'end'] as const).map((side, index) => (
        <Row key={index} justify={side}>
          <Skeleton width="70%" height={sizes.thumbnail} radius="sheet" />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, backgroundColor: colors.paper },
  entry: { paddingBottom: space.md },
});
