import { type CountedRite, LAPS } from '@sesafar/companion';
import { colors, radii, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '@/components/ui';

/** The lap under way, and apart from it how many are done, so that the seventh is never taken for the end. */
export function LapBanner({ rite, done }: { rite: CountedRite; done: number }): ReactElement {
  const { t } = useTranslation('manasik');
  const complete = done === LAPS;

  return (
    <Card variant="cream" aria-live="polite" style={styles.banner}>
      <Row wrap justify="between" gap="xs">
        <Text variant={complete ? 'title' : 'hero'} level={2}>
          {complete ? t(`counter.${rite}.complete`) : t(`counter.${rite}.lap`, { number: done + 1 })}
        </Text>
        <Text strong>{t('counter.counted', { done })}</Text>
      </Row>
      <Row gap="xs" aria-hidden>
        {Array.from({ length: LAPS }, (_, index) => (
          <View key={index} style={[styles.lap, index < done && styles.done, index === done && styles.underWay]} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg },
  lap: { flex: 1, height: space.lg, borderRadius: radii.tag, backgroundColor: colors.white },
  done: { backgroundColor: colors.olive },
  underWay: { backgroundColor: colors.gold },
});
