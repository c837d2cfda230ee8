import { type Checklist, isMendable, isOpenCheck, MENINGITIS_LEAD_DAYS, readinessFindings } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, CardList, Column, Icon, ListRow, Notice, Row, Tag, Text } from '@/components/ui';
import { useToday } from '@/hooks/use-trips';
import type { PlannedOrder, TripReadiness } from '@/lib/planned-order';
import { describeFinding, describeNextStep } from '@/lib/trip/readiness-words';
import { stateMarks } from './state-marks';
import { useMend } from './use-mend';

interface TravellerChecklistProps {
  checklist: Checklist<PlannedOrder>;
  readiness: TripReadiness;
}

export function TravellerChecklist({
  checklist: { traveller, checks, advice },
  readiness,
}: TravellerChecklistProps): ReactElement {
  const { t } = useTranslation('readiness');
  const today = useToday();
  const { mend, sheet } = useMend();
  const count = checks.filter(isOpenCheck).length;

  return (
    <Column role="group" aria-label={traveller.name}>
      <Row gap="md">
        <Avatar name={traveller.name} />
        <Row grow wrap justify="between">
          <Text variant="heading" level={2}>
            {traveller.name}
          </Text>
          <Tag label={count > 0 ? t('left', { count }) : t('ready')} tone={count > 0 ? 'waiting' : 'good'} />
        </Row>
      </Row>
      <CardList>
        {checks.map((check) => {
          const state = readinessFindings[check.finding];
          return (
            <ListRow
              key={check.step}
              title={t(`steps.${check.step}`)}
              subtitle={describeFinding(check, readiness, today)}
              leading={
                <View accessible role="img" aria-label={t(`states.${state}`)}>
                  <Icon {...stateMarks[state]} size="lg" />
                </View>
              }
              onPress={state === 'waiting' ? () => mend(check) : undefined}
              action={
                isMendable(check) && (
                  <Button
                    small
                    label={t(`mend.${check.finding}`)}
                    accessibilityLabel={describeNextStep(check)}
                    onPress={() => mend(check)}
                  />
                )
              }
            />
          );
        })}
      </CardList>
      {advice.map((kind) => (
        <Notice
          key={kind}
          icon="bulb"
          title={t(`advice.${kind}.title`)}
          body={t(`advice.${kind}.body`, { days: MENINGITIS_LEAD_DAYS })}
        />
      ))}
      {sheet}
    </Column>
  );
}
