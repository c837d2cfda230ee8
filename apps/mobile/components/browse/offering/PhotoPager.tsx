import { sizes, space } from '@sesafar/design-tokens';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton, Tag } from '@/components/ui';

interface PhotoPagerProps {
  count: number;
  startAt?: number;
  /** For a mouse, which cannot swipe. */
  arrows: boolean;
  renderPhoto: (index: number) => ReactNode;
}

/** Fills its parent with photos to swipe through. Only those beside the one in view are fetched. */
export function PhotoPager({ count, startAt = 0, arrows, renderPhoto }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation('offering');
  const scroller = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [current, setCurrent] = useState(startAt);
  const goTo = (index: number): void => scroller.current?.scrollTo({ x: index * size.width, animated: false });

  return (
    <View
      style={styles.fill}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => width > 0 && setSize({ width, height })}
    >
      {size.width > 0 && (
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onContentSizeChange={() => goTo(current)}
          onScroll={(event) => setCurrent(Math.round(event.nativeEvent.contentOffset.x / size.width))}
        >
          {Array.from({ length: count }, (_, index) => (
            <View key={index} style={size}>
              {Math.abs(index - current) <= 1 && renderPhoto(index)}
            </View>
          ))}
        </ScrollView>
      )}
      {count > 1 && arrows && (
        <>
          <View style={[styles.arrow, styles.previous]}>
            <IconButton
              variant="white"
              icon="chevron-back"
              label={t('gallery.previous')}
              onPress={() => goTo((current + count - 1) % count)}
            />
          </View>
          <View style={[styles.arrow, styles.next]}>
            <IconButton
              variant="white"
              icon="chevron-forward"
              label={t('gallery.next')}
              onPress={() => goTo((current + 1) % count)}
            />
          </View>
        </>
      )}
      {count > 1 && (
        <View style={styles.counter}>
          <Tag tone="solid" label={`${current + 1} / ${count}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  arrow: { position: 'absolute', top: '50%', marginTop: -sizes.target / 2 },
  previous: { left: space.sm },
  next: { right: space.sm },
  counter: { position: 'absolute', right: space.md, bottom: space.md },
});
