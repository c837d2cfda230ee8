import type { TravelGuide } from '@sesafar/companion';
import { sizes, space, widths } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  CardList,
  ChoiceChips,
  Column,
  ConfirmDialog,
  Field,
  Page,
  type PageProps,
  Row,
  Segments,
  Text,
  TwoPanes,
} from '@/components/ui';
import { CounterRing } from '@/components/umrah/CounterRing';
import { KeepAwake } from '@/components/umrah/KeepAwake';
import { useLanguage } from '@/hooks/use-language';
import { formatNumber } from '@/lib/figures';
import { haptics } from '@/lib/haptics';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';
import { SayingText } from './SayingText';

const GOALS = [7, 33, 100, 1000];
const RING_SHARE_OF_HEIGHT = 0.36;

function countOne(): void {
  const { dhikrCount, dhikrGoal } = useLocalPrefs.getState();
  setPrefs({ dhikrCount: dhikrCount + 1 });
  haptics[(dhikrCount + 1) % dhikrGoal === 0 ? 'done' : 'tick']();
}

function switchTo(next: string): void {
  setPrefs(({ dhikr, dhikrCount, pausedDhikr }) => {
    const { [next]: resumed = 0, ...paused } = { ...pausedDhikr, [dhikr]: dhikrCount };
    return { dhikr: next, dhikrCount: resumed, pausedDhikr: paused };
  });
}

export function DhikrCounter({
  sayings,
  page,
}: {
  sayings: TravelGuide['commonDhikr'];
  page: PageProps;
}): ReactElement {
  const { t } = useTranslation('tools', { keyPrefix: 'counter' });
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const { dhikr, dhikrCount: done, dhikrGoal: goal } = useLocalPrefs();
  const [resetting, setResetting] = useState(false);
  const saying = sayings.find(({ id }) => id === dhikr) ?? sayings[0];
  const reached = Math.floor(done / goal);
  // Past the goal the count goes on, and the ring fills again.
  const roundEnd = Math.max(1, Math.ceil(done / goal)) * goal;
  const size = Math.max(sizes.counter, Math.min(width - 2 * space.lg, height * RING_SHARE_OF_HEIGHT, widths.drawer));

  function reset(): void {
    setPrefs({ dhikrCount: 0 });
    setResetting(false);
  }

  return (
    <Page
      {...page}
      width="wide"
      band={
        <ChoiceChips
          label={t('dhikr')}
          options={sayings.map(({ id, reading }) => ({ value: id, label: reading[language] }))}
          value={saying.id}
          onChange={switchTo}
        />
      }
      footer={
        <Row wrap gap="md">
          <Button
            grow
            variant="outline"
            icon="arrow-undo"
            label={t('undo')}
            disabled={done === 0}
            onPress={() => setPrefs({ dhikrCount: done - 1 })}
          />
          <Button
            grow
            variant="outline"
            icon="refresh"
            label={t('reset')}
            disabled={done === 0}
            onPress={() => setResetting(true)}
          />
        </Row>
      }
    >
      <KeepAwake />
      <TwoPanes
        centred
        lead={
          <CardList>
            <SayingText saying={saying} />
          </CardList>
        }
      >
        <Column>
          <CounterRing
            size={size}
            figure={done}
            done={done - (roundEnd - goal)}
            total={goal}
            caption={t('of', { goal: formatNumber(roundEnd) })}
            aria-label={t('count', { done })}
            onPress={countOne}
          />
          <Text role="status" variant={reached ? 'label' : 'small'} tone={reached ? 'good' : 'muted'} align="center">
            {reached ? t('reached', { count: reached }) : t('how')}
          </Text>
        </Column>
        <Field label={t('goal')}>
          <Segments
            label={t('goal')}
            options={GOALS.map((value) => ({ value, label: formatNumber(value) }))}
            value={goal}
            onChange={(dhikrGoal) => setPrefs({ dhikrGoal })}
          />
        </Field>
      </TwoPanes>
      <ConfirmDialog
        danger
        visible={resetting}
        title={t('resetTitle')}
        confirmLabel={t('resetAction')}
        onConfirm={reset}
        onClose={() => setResetting(false)}
      />
    </Page>
  );
}
