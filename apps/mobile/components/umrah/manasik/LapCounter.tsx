import { type CountedRite, LAPS, saiLeg } from '@sesafar/companion';
import { space } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, ConfirmDialog, IconButton, Notice, Page, Text } from '@/components/ui';
import { CounterRing } from '@/components/umrah/CounterRing';
import { KeepAwake } from '@/components/umrah/KeepAwake';
import { type OpenStep, useLaps } from '@/hooks/umrah/use-manasik';
import { useLanguage } from '@/hooks/use-language';
import { formatRecent } from '@/lib/elapsed';
import { dotted } from '@/lib/figures';
import { DuaCard } from './DuaCard';
import { PillarSteps } from './PillarSteps';

/** Nobody walks a round this fast, and one counted twice would leave the rite a round short. */
const DOUBLE_TAP_MS = 20_000;

interface LapCounterProps {
  open: OpenStep;
  rite: CountedRite;
  onFinish: () => void;
}

export function LapCounter({ open: { step, duas }, rite, onFinish }: LapCounterProps): ReactElement {
  const { t } = useTranslation('manasik');
  const { laps, count, undo, reset } = useLaps(step);
  const [resetting, setResetting] = useState(false);
  const complete = laps.length === LAPS;
  const number = Math.min(laps.length + 1, LAPS);
  const { from, to } = saiLeg(number);
  const [last, previous] = [laps.at(-1), laps.at(-2)];
  const stillToSay = duas.filter(({ name }) => name !== 'nearingSafa' || !last);

  return (
    <Page
      worksOffline
      width="form"
      title={step.title[useLanguage()]}
      back="/umrah/manasik"
      actions={
        <>
          <IconButton icon="book-outline" label={t('actions')} onPress={() => router.setParams({ view: undefined })} />
          <IconButton
            icon="refresh"
            label={t('counter.reset.action')}
            disabled={!last}
            onPress={() => setResetting(true)}
          />
        </>
      }
      footer={
        <Column gap="sm">
          <Card
            variant={complete ? 'cream' : 'featured'}
            style={styles.bigButton}
            onPress={complete ? onFinish : count}
          >
            <Text variant="title" tone={complete ? 'plain' : 'inverse'} align="center" maxScale={1.2}>
              {complete ? t('finish') : t(`counter.${rite}.finish`, { number })}
            </Text>
          </Card>
          <Button variant="outline" icon="arrow-undo" label={t('counter.undo')} disabled={!last} onPress={undo} />
        </Column>
      }
    >
      <KeepAwake />
      <PillarSteps step={step} />
      <CounterRing done={laps.length} total={LAPS} figure={number} caption={t(`counter.${rite}.of`)} />
      <Column gap="xxs">
        <Text strong align="center">
          {complete
            ? t(`counter.${rite}.complete`)
            : t(`counter.${rite}.hint`, { from: t(`labels.${from}`), to: t(`labels.${to}`) })}
        </Text>
        <Text variant="small" tone="muted" align="center">
          {dotted(
            t('counter.counted', { done: laps.length }),
            last !== undefined && t('counter.lastAt', { time: formatRecent(new Date(last).toISOString()) }),
          )}
        </Text>
      </Column>
      {last && previous && last - previous < DOUBLE_TAP_MS ? (
        <Notice tone="waiting" icon="alert-circle" body={t('counter.twice')} />
      ) : null}
      {stillToSay.map((dua) => (
        <DuaCard key={dua.name} dua={dua} />
      ))}
      <ConfirmDialog
        danger
        visible={resetting}
        title={t('counter.reset.title')}
        body={t('counter.reset.body')}
        confirmLabel={t('counter.reset.action')}
        onConfirm={() => {
          reset();
          setResetting(false);
        }}
        onClose={() => setResetting(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ bigButton: { paddingVertical: space.xl } });
