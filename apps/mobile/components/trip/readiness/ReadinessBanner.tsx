import { sizes, space } from '@sesafar/design-tokens';
import { readinessFindings, tasksOf } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Icon, ProgressSteps, Row, Text, Touchable } from '@/components/ui';
import type { ShownTrip } from '@/lib/shown-trip';
import { describeDue, describeTask, readinessHeading } from '@/lib/trip/readiness-words';
import { whoseTrip } from '@/lib/trip/trip-words';
import { stateMarks } from './state-marks';
import { useMend } from './use-mend';

interface ReadinessBannerProps {
  trip: ShownTrip;
  heading?: string;
  eyebrow?: string;
  /** Opens the whole of it, where the banner stands alone. */
  onOpen?: () => void;
}

function NextTask({ trip, onOpen }: ReadinessBannerProps): ReactElement {
  const { t } = useTranslation('readiness');
  const { mend, sheet } = useMend(trip);
  const [task] = tasksOf(trip, trip.today);
  const onPress = task ? () => mend(task) : onOpen;
  const Step = onPress ? Touchable : View;
  const due = task && describeDue(task, trip);
  return (
    <>
      <Step {...(onPress && { onPress })} style={styles.step}>
        <Icon {...stateMarks[task ? readinessFindings[task.finding] : 'done']} />
        <Column grow gap="none">
          <Text variant="small">{task ? describeTask(task, trip) : t('complete')}</Text>
          {due ? (
            <Text variant="caption" strong>
              {due}
            </Text>
          ) : null}
        </Column>
        {onPress && <Icon name="chevron-forward" size="sm" />}
      </Step>
      {sheet}
    </>
  );
}

/** How far the trip is from ready, and the most urgent step, one tap from being mended. */
export function ReadinessBanner({
  trip,
  heading,
  eyebrow = whoseTrip(trip),
  onOpen,
}: ReadinessBannerProps): ReactElement {
  const { t } = useTranslation('readiness');
  const { done, total } = trip;
  const Head = onOpen ? Touchable : View;
  return (
    <Card variant="cream" padding="none" gap="none" style={styles.card}>
      <Head {...(onOpen && { onPress: onOpen })} style={styles.head}>
        {eyebrow ? <Text variant="small">{eyebrow}</Text> : null}
        <Row wrap justify="between" gap="xs">
          <Text variant={heading ? 'title' : 'heading'} level={onOpen ? undefined : 2}>
            {heading ?? readinessHeading(trip)}
          </Text>
          <Text variant="label" underline={onOpen !== undefined}>
            {total > 0 ? t('score', { done, total }) : t('unchecked')}
          </Text>
        </Row>
      </Head>
      {total > 0 && <ProgressSteps label={t('progress')} done={done} total={total} />}
      {total > 0 && <NextTask trip={trip} onOpen={onOpen} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg },
  head: { minHeight: sizes.target, paddingTop: space.lg, paddingBottom: space.sm },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingVertical: space.md,
  },
});
