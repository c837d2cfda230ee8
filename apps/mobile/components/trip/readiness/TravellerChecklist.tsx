import { type Checklist, MENINGITIS_LEAD_DAYS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, CardList, Column, Notice, Row, Tag, Text } from '@/components/ui';
import type { ShownTrip } from '@/lib/shown-trip';
import { CheckRow } from './CheckRow';
import { useMend } from './use-mend';

export function StepsLeft({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('readiness');
  return <Tag label={count > 0 ? t('left', { count }) : t('ready')} tone={count > 0 ? 'waiting' : 'good'} />;
}

export function TravellerChecklist({ checklist, trip }: { checklist: Checklist; trip: ShownTrip }): ReactElement {
  const { t } = useTranslation('readiness');
  const { traveller, checks, left, advice } = checklist;
  const { mend, sheet } = useMend(trip);
  return (
    <Column role="group" aria-label={traveller.name}>
      <Row gap="md">
        <Avatar name={traveller.name} />
        <Row grow wrap justify="between">
          <Text variant="heading" level={3}>
            {traveller.name}
          </Text>
          <StepsLeft count={left} />
        </Row>
      </Row>
      <CardList>
        {checks.map((check) => (
          <CheckRow
            key={check.step}
            title={check.label ?? t(`steps.${check.step}`)}
            check={{ ...check, traveller }}
            trip={trip}
            onMend={mend}
          />
        ))}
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
