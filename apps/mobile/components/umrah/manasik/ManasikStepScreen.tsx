import { countedRites, LAPS } from '@sesafar/companion';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, ConfirmDialog, Text } from '@/components/ui';
import { markStep, type OpenStep, useStep } from '@/hooks/umrah/use-manasik';
import { useLocalPrefs } from '@/stores/local-prefs';
import { LapCounter } from './LapCounter';
import { StepGuide } from './StepGuide';

function OpenedStep({ open, counting }: { open: OpenStep; counting: boolean }): ReactElement {
  const { t } = useTranslation('manasik');
  const { step, next } = open;
  const laps = useLocalPrefs((prefs) => prefs.laps);
  const [asking, setAsking] = useState(false);
  // Cutting the hair ends the umrah, so a count that was left halfway is asked about once more.
  const short = countedRites
    .map((rite) => ({ rite, done: laps[rite]?.length ?? 0 }))
    .filter(({ rite, done }) => done < LAPS && (rite === step.counts || (step.id === 'tahallul' && done > 0)));

  function finish(): void {
    setAsking(false);
    markStep(step, true);
    if (next) router.replace(`/manasik/${next.id}`);
  }

  return (
    <>
      {counting && step.counts ? (
        <LapCounter open={open} rite={step.counts} onFinish={finish} />
      ) : (
        <StepGuide open={open} onFinish={short.length > 0 ? () => setAsking(true) : finish} />
      )}
      <ConfirmDialog
        visible={asking}
        title={t('short.title')}
        body={t('short.body')}
        confirmLabel={t('short.confirm')}
        cancelLabel={t('short.cancel')}
        onConfirm={finish}
        onClose={() => setAsking(false)}
      >
        {short.map(({ rite, done }) => (
          <Text key={rite} strong>
            {t(`counter.${rite}.short`, { done })}
          </Text>
        ))}
      </ConfirmDialog>
    </>
  );
}

export function ManasikStepScreen(): ReactElement {
  const { t } = useTranslation('manasik');
  const { step, view } = useLocalSearchParams<{ step: string; view?: 'counter' }>();
  return (
    <Bundled query={useStep(step)} page={{ title: t('title'), back: '/umrah/manasik' }}>
      {(open) => <OpenedStep key={step} open={open} counting={view === 'counter'} />}
    </Bundled>
  );
}
