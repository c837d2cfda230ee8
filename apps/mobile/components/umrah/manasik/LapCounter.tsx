import { LAPS, saiLeg, type CountedRite, type Dua } from '@sesafar/companion';
import { opacities, space } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Button,
  Card,
  Column,
  ConfirmDialog,
  ContentWidth,
  IconButton,
  Page,
  Row,
  Scroll,
  Text,
} from '@/components/ui';
import { KeepAwake } from '@/components/umrah/KeepAwake';
import { type OpenStep, useLaps } from '@/hooks/umrah/use-manasik';
import { useSettled } from '@/hooks/umrah/use-settled';
import { useLanguage } from '@/hooks/use-language';
import { formatRecent } from '@/lib/elapsed';
import { LapBanner } from './LapBanner';
import { LapDua } from './LapDua';

/** Nobody walks a round this fast, and one counted twice would leave the rite a round short. */
const QUICKEST_LAP_MS = 20_000;
/** Both duas must fit the screen, and those of sa'i are the longer. */
const fits = { tawaf: { tall: 'roomy', short: 'dense' }, sai: { tall: 'dense', short: 'tight' } } as const;
const ROOMY_FROM_HEIGHT = 780;
const BUTTON_HEIGHTS = { roomy: 128, dense: 96, tight: 64 };

const saidEachLap: Dua['name'][] = ['blackStone', 'betweenCorners', 'onTheHills', 'greenLights'];

interface LapCounterProps {
  open: OpenStep;
  rite: CountedRite;
  onFinish: () => void;
}

export function LapCounter({ open, rite, onFinish }: LapCounterProps): ReactElement {
  const { t } = useTranslation('manasik');
  const language = useLanguage();
  const { laps, isVoluntary, count, undo, reset } = useLaps(open);
  const settled = useSettled(laps.length);
  const fit = fits[rite][useWindowDimensions().height < ROOMY_FROM_HEIGHT ? 'short' : 'tall'];
  const dense = fit !== 'roomy';
  const { from, to } = saiLeg(laps.length + 1);
  const [resetting, setResetting] = useState(false);
  const [last, previous] = [laps.at(-1), laps.at(-2)];
  const complete = laps.length === LAPS;
  const way =
    rite === 'sai' && !complete ? t('counter.way', { from: t(`labels.${from}`), to: t(`labels.${to}`) }) : undefined;
  const afterSeven = isVoluntary
    ? { label: t('counter.another'), onPress: reset }
    : { label: t('finish'), onPress: onFinish };
  const main = complete
    ? afterSeven
    : { label: t(`counter.${rite}.finish`, { number: laps.length + 1 }), onPress: count };

  return (
    <Page
      worksOffline
      scroll={false}
      width="form"
      title={isVoluntary ? t('counter.voluntary') : open.step.title[language]}
      back="/umrah/manasik"
      actions={
        <>
          <IconButton
            icon="refresh"
            label={t('counter.reset.action')}
            disabled={!last}
            onPress={() => setResetting(true)}
          />
          <IconButton icon="book-outline" label={t('actions')} onPress={() => router.setParams({ view: undefined })} />
        </>
      }
    >
      <KeepAwake />
      <Scroll padded={false}>
        <Column gap={dense ? 'sm' : 'md'} paddingX="lg" paddingY={dense ? 'sm' : 'lg'}>
          <LapBanner rite={rite} done={laps.length} />
          {open.duas.map((dua) => saidEachLap.includes(dua.name) && <LapDua key={dua.name} dua={dua} fit={fit} />)}
        </Column>
      </Scroll>
      <ContentWidth padding="lg" gap="sm" style={styles.foot}>
        <Row>
          {last && previous && last - previous < QUICKEST_LAP_MS ? (
            <Text grow strong role="status" variant="caption" maxScale={1.2} tone="waiting">
              {t('counter.twice')}
            </Text>
          ) : (
            <Text grow variant="caption" maxScale={1.2} tone="muted">
              {last
                ? t('counter.lastAt', { time: formatRecent(new Date(last).toISOString()) })
                : t(`counter.${rite}.hint`)}
            </Text>
          )}
          <Button
            small
            variant="outline"
            icon="arrow-undo"
            label={t('counter.undo')}
            disabled={!last || !settled}
            onPress={undo}
          />
        </Row>
        <Card
          variant={complete ? 'cream' : 'featured'}
          padding="xs"
          gap="none"
          aria-label={main.label}
          accessibilityHint={way}
          disabled={!settled}
          onPress={main.onPress}
          style={[styles.bigButton, { minHeight: BUTTON_HEIGHTS[fit] }, !settled && styles.resting]}
        >
          <Text variant="title" tone={complete ? 'plain' : 'inverse'} align="center" maxScale={1.2}>
            {main.label}
          </Text>
          {way && (
            <Text variant="label" tone="inverse" align="center" maxScale={1.2}>
              {way}
            </Text>
          )}
        </Card>
      </ContentWidth>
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

const styles = StyleSheet.create({
  foot: { paddingTop: space.sm, paddingBottom: space.md },
  bigButton: { justifyContent: 'center' },
  resting: { opacity: opacities.pressed },
});
