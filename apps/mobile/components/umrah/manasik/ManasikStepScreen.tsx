import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, goBack } from '@/components/ui';
import { finishStep, type OpenStep, useStep } from '@/hooks/umrah/use-manasik';
import { LapCounter } from './LapCounter';
import { StepGuide } from './StepGuide';

const HUB = '/umrah/manasik';

function finish({ step, next }: OpenStep): void {
  finishStep(step);
  if (next) router.replace(`/manasik/${next.id}`);
  else goBack(HUB);
}

export function ManasikStepScreen(): ReactElement {
  const { t } = useTranslation('manasik');
  const { step, view } = useLocalSearchParams<{ step: string; view?: 'counter' }>();
  return (
    <Bundled query={useStep(step)} page={{ title: t('title'), back: HUB }}>
      {(open) =>
        view === 'counter' && open.step.counts ? (
          <LapCounter open={open} rite={open.step.counts} onFinish={() => finish(open)} />
        ) : (
          <StepGuide key={step} open={open} onFinish={() => finish(open)} />
        )
      }
    </Bundled>
  );
}
