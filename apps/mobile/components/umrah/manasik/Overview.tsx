import { countedRites, dueStep, type Step } from '@sesafar/companion';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ConfirmDialog, Grid, IconText, Section, Shortcut, TwoPanes } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { dotted } from '@/lib/figures';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';
import { CounterTile } from './CounterTile';
import { PillarSteps } from './PillarSteps';
import { StepList } from './StepList';

export function Overview({ steps }: { steps: Step[] }): ReactElement {
  const { t } = useTranslation('manasik');
  const language = useLanguage();
  const finished = useLocalPrefs((prefs) => prefs.finishedSteps);
  const laps = useLocalPrefs((prefs) => prefs.laps);
  const [restarting, setRestarting] = useState(false);
  const umrah = steps.filter(({ part }) => part !== 'afterwards');
  const due = dueStep(umrah, finished);
  const begun = finished.length > 0 || Object.values(laps).some((times) => times?.length);

  const restart = (
    <Button variant="outline" icon="refresh" label={t('restart.action')} onPress={() => setRestarting(true)} />
  );

  return (
    <>
      <TwoPanes
        lead={
          due ? (
            <>
              <PillarSteps step={due} />
              <Shortcut
                icon="footsteps"
                title={t(begun ? 'resume' : 'start')}
                subtitle={dotted(
                  t('step', { number: umrah.indexOf(due) + 1, total: umrah.length }),
                  due.title[language],
                )}
                onPress={() => router.push(`/manasik/${due.id}`)}
              />
            </>
          ) : (
            <Banner icon="checkmark-done" title={t('complete.title')} body={t('complete.body')}>
              {restart}
            </Banner>
          )
        }
      >
        <Grid maxColumns={countedRites.length}>
          {umrah.map(
            (step) => step.counts && <CounterTile key={step.id} rite={step.counts} step={step} umrah={umrah} />,
          )}
        </Grid>
      </TwoPanes>
      <Section title={t('umrah.title')} hint={t('umrah.hint')}>
        <StepList numbered steps={umrah} />
      </Section>
      <Section title={t('afterwards')}>
        <StepList steps={steps.filter((step) => !umrah.includes(step))} />
      </Section>
      {begun && due && restart}
      <IconText icon="information-circle-outline" variant="small">
        {t('schools')}
      </IconText>
      <ConfirmDialog
        visible={restarting}
        title={t('restart.title')}
        body={t('restart.body')}
        confirmLabel={t('restart.action')}
        onConfirm={() => {
          setPrefs({ finishedSteps: [], laps: {} });
          setRestarting(false);
        }}
        onClose={() => setRestarting(false)}
      />
    </>
  );
}
