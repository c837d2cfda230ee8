import type { Order } from '@sesafar/contract';
import { colors, iconSizes, radii, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Quote } from '@/components/order/orders/Quote';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { type TimelineStep, timelineSteps } from '@/lib/order/timeline-steps';

function Mark({ state }: Pick<TimelineStep, 'state'>): ReactElement {
  return (
    <View style={[styles.mark, styles[state]]}>
      {state === 'done' && <Icon name="checkmark" size="xs" tone="inverse" />}
      {state === 'stopped' && <Icon name="close" size="xs" tone="inverse" />}
      {state === 'current' && <View style={styles.dot} />}
    </View>
  );
}

function Step({ step, next }: { step: TimelineStep; next: TimelineStep | undefined }): ReactElement {
  return (
    <Row role="listitem" aria-current={step.state === 'current' ? 'step' : undefined} gap="md" align="stretch">
      <Column gap="none" align="center" style={styles.rail}>
        <Mark state={step.state} />
        {next && <View style={[styles.line, next.state !== 'upcoming' && styles.travelled]} />}
      </Column>
      <Column grow gap="xs" style={[styles.words, next && styles.spaced]}>
        <Column gap="none">
          <Row wrap justify="between" gap="xs">
            <Text variant="label" tone={step.state === 'upcoming' ? 'muted' : 'plain'}>
              {step.name}
            </Text>
            <Text variant="caption" tone="muted">
              {step.when}
            </Text>
          </Row>
          {step.detail ? (
            <Text variant="caption" tone="muted">
              {step.detail}
            </Text>
          ) : null}
        </Column>
        {step.note && <Quote {...step.note} />}
      </Column>
    </Row>
  );
}

/** What has happened and what is still to come are drawn as one line, and read out as two lists. */
export function Timeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'timeline' });
  const { past, upcoming } = timelineSteps(order);
  return (
    <Card gap="none">
      <View role="list" aria-label={t('label')} aria-live="polite">
        {past.map((step, index) => (
          <Step key={step.status} step={step} next={past[index + 1] ?? upcoming[0]} />
        ))}
      </View>
      {upcoming.length > 0 && (
        <View role="list" aria-label={t('upcoming')}>
          {upcoming.map((step, index) => (
            <Step key={step.status} step={step} next={upcoming[index + 1]} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: iconSizes.lg,
    height: iconSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  done: { backgroundColor: colors.olive },
  current: {
    backgroundColor: colors.olive,
    outlineColor: colors.gold,
    outlineStyle: 'solid',
    outlineWidth: strokes.outline + strokes.hairline,
  },
  stopped: { backgroundColor: colors.wrong },
  upcoming: { borderWidth: strokes.outline, borderColor: colors.disabled },
  dot: { width: space.sm, height: space.sm, borderRadius: radii.round, backgroundColor: colors.white },
  // On a phone the line would otherwise sink behind the page's own ground.
  rail: { isolation: 'isolate' },
  line: { flex: 1, width: strokes.outline, backgroundColor: colors.rule, zIndex: -1 },
  travelled: { backgroundColor: colors.olive },
  words: { paddingTop: space.xxs },
  spaced: { paddingBottom: space.md },
});
