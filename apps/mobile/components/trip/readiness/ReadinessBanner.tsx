import { sizes, space } from '@sesafar/design-tokens';
import { readinessFindings } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, ProgressSteps, Row, Text, Touchable } from '@/components/ui';
import { useToday } from '@/hooks/use-trips';
import type { TripReadiness } from '@/lib/planned-order';
import { describeNextStep, followedName, tripHeading } from '@/lib/trip/readiness-words';
import { accountIdOf, useSession } from '@/stores/session';
import { stateMarks } from './state-marks';
import { useMend } from './use-mend';

interface ReadinessBannerProps {
  readiness: TripReadiness;
  /** Opens the checklist, where the banner stands without it. */
  onOpen?: () => void;
}

/** How far the trip is from ready, and the most urgent step, one tap from being mended. */
export function ReadinessBanner({ readiness, onOpen }: ReadinessBannerProps): ReactElement {
  const { t } = useTranslation('readiness');
  const { mend, sheet } = useMend();
  const name = followedName(readiness, useSession(accountIdOf));
  const heading = tripHeading(readiness, useToday(), name !== undefined);
  const { done, total, mostUrgent } = readiness;
  const score = t('score', { done, total });
  const onStep = mostUrgent ? () => mend(mostUrgent) : onOpen;
  const [Head, Step] = [onOpen ? Touchable : View, onStep ? Touchable : View];

  return (
    <Card variant="cream" padding="none" gap="none" style={styles.card}>
      <Head
        {...(onOpen && { onPress: onOpen, 'aria-label': `${heading}, ${score}. ${t('seeAll')}` })}
        style={styles.head}
      >
        {name ? <Text variant="small">{t('whose', { name })}</Text> : null}
        <Row wrap justify="between" gap="xs">
          <Text variant="heading" level={onOpen ? undefined : 2}>
            {heading}
          </Text>
          <Text variant="label" underline={onOpen !== undefined}>
            {score}
          </Text>
        </Row>
      </Head>
      <ProgressSteps label={t('progress')} done={done} total={total} />
      <Step {...(onStep && { onPress: onStep })} style={styles.step}>
        <Icon {...stateMarks[mostUrgent ? readinessFindings[mostUrgent.finding] : 'done']} />
        <Text variant="small" grow>
          {mostUrgent ? describeNextStep(mostUrgent) : t(name ? 'followedComplete' : 'complete')}
        </Text>
        {onStep && <Icon name="chevron-forward" size="sm" />}
      </Step>
      {sheet}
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
