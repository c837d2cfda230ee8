import { isMendable, readinessFindings } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, ListRow } from '@/components/ui';
import type { ShownTrip } from '@/lib/shown-trip';
import { type Check, describeFinding, describeTask } from '@/lib/trip/readiness-words';
import { stateMarks } from './state-marks';

interface CheckRowProps {
  title: string;
  check: Check;
  trip: ShownTrip;
  onMend: (check: Check) => void;
}

export function CheckRow({ title, check, trip, onMend }: CheckRowProps): ReactElement {
  const { t } = useTranslation('readiness');
  const state = readinessFindings[check.finding];
  const leadsOn = state !== 'todo' && (check.orderId !== undefined || check.finding === 'queued');
  return (
    <ListRow
      title={title}
      subtitle={describeFinding(check, trip)}
      leading={
        <View accessible role="img" aria-label={t(`states.${state}`)}>
          <Icon {...stateMarks[state]} size="lg" />
        </View>
      }
      onPress={leadsOn ? () => onMend(check) : undefined}
      action={
        isMendable(check) && (
          <Button
            small
            label={t(`mend.${check.finding}`)}
            accessibilityLabel={describeTask(check, trip)}
            onPress={() => onMend(check)}
          />
        )
      }
    />
  );
}
