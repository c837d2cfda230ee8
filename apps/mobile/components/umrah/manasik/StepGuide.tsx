import { LAPS } from '@sesafar/companion';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, goBack, Notice, Page, Scroll, Section } from '@/components/ui';
import { DuaCards } from '@/components/umrah/duas/DuaCards';
import { PlayerBar } from '@/components/umrah/recitation/PlayerBar';
import { markStep, type OpenStep, useLaps, useUmrahComplete } from '@/hooks/umrah/use-manasik';
import { useSettled } from '@/hooks/umrah/use-settled';
import { useLanguage } from '@/hooks/use-language';
import { useLocalPrefs } from '@/stores/local-prefs';
import { PillarSteps } from './PillarSteps';
import { Prohibitions } from './Prohibitions';
import { StepInstructions } from './StepInstructions';

export function StepGuide({ open, onFinish }: { open: OpenStep; onFinish: () => void }): ReactElement {
  const { t } = useTranslation('manasik');
  const { step, umrah, next, duas } = open;
  const isDone = useLocalPrefs((prefs) => prefs.finishedSteps.includes(step.id));
  const endsUmrah = useUmrahComplete(umrah) && step === umrah.at(-1);
  const disabled = !useSettled(isDone);
  const toCount = useLaps(open).laps.length < LAPS && !isDone;

  const onward = next
    ? { label: t('nextStep'), onPress: () => router.replace(`/manasik/${next.id}`) }
    : { label: t('allSteps'), onPress: () => goBack('/umrah/manasik') };
  const finish = isDone ? onward : { label: t('finish'), onPress: onFinish };
  const count = step.counts && {
    label: t(`counter.${step.counts}.open`),
    onPress: () => router.setParams({ view: 'counter' }),
  };
  const [main, other] = toCount && count ? [count, finish] : [finish, count];

  return (
    <Page
      worksOffline
      scroll={false}
      width="wide"
      title={step.title[useLanguage()]}
      back="/umrah/manasik"
      footer={
        <Column gap="sm">
          {isDone && (
            <Notice
              flat
              tone="good"
              title={t(endsUmrah ? 'complete.title' : 'stepDone')}
              action={{ variant: 'link', label: t('unmark'), disabled, onPress: () => markStep(step, false) }}
            />
          )}
          <Button variant="featured" {...main} disabled={disabled} />
        </Column>
      }
    >
      <Scroll>
        <PillarSteps step={step} />
        <StepInstructions step={step} />
        <Section title={t('duas')}>
          <DuaCards duas={duas} />
        </Section>
        <Prohibitions {...open} />
        {other && <Button variant="outline" {...other} disabled={disabled} />}
      </Scroll>
      <PlayerBar />
    </Page>
  );
}
