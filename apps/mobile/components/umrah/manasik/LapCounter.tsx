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
  Icon,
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
  const [dense, tight] = [fit !== 'roomy', fit === 'tight'];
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
  const undoing = { disabled: !last || !settled, onPress: undo };
  const countedTwice = Boolean(last && previous && last - previous < QUICKEST_LAP_MS);
  const note = countedTwice ? (
    <Text grow strong role="status" variant="caption" tone="waiting" maxScale={1.2}>
      {t('counter.twice')}
    </Text>
  ) : (
    <Text grow variant="caption" tone="muted" maxScale={1.2}>
      {last ? t('counter.lastAt', { time: formatRecent(new Date(last).toISOString()) }) : t(`counter.${rite}.hint`)}
    </Text>
  );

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
          {tight && !countedTwice && <Row>{note}</Row>}
        </Column>
      </Scroll>
      <ContentWidth padding="lg" gap="sm" style={styles.foot}>
        {tight ? (
          countedTwice && <Row>{note}</Row>
        ) : (
          <Row>
            {note}
            <Button small variant="outline" icon="arrow-undo" label={t('counter.undo')} {...undoing} />
          </Row>
        )}
        <Row align="stretch">
          {tight && (
            <Card
              variant="outlined"
              padding="xs"
              gap="none"
              {...undoing}
              style={[styles.undo, undoing.disabled && styles.resting]}
            >
              <Icon name="arrow-undo" />
              <Text strong variant="caption" maxScale={1}>
                {t('counter.undo')}
              </Text>
            </Card>
          )}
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
            <Text
              variant={tight ? 'heading' : 'title'}
              tone={complete ? 'plain' : 'inverse'}
              align="center"
              maxScale={1.2}
            >
              {main.label}
            </Text>
            {way && (
              <Text variant="label" tone="inverse" align="center" maxScale={1.2}>
                {way}
              </Text>
            )}
          </Card>
        </Row>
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
  foot: { paddingTop: space.xs, paddingBottom: space.md },
  undo: { minWidth: BUTTON_HEIGHTS.tight, alignItems: 'center', justifyContent: 'center' },
  bigButton: { flex: 1, justifyContent: 'center' },
  resting: { opacity: opacities.pressed },
});
