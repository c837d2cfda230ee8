import { LAPS } from '@sesafar/companion';
import { widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Grid, IconText, Page, Row, Section, Tag, Text, TwoPanes } from '@/components/ui';
import { NumberBadge } from '@/components/umrah/NumberBadge';
import { type OpenStep, useLaps } from '@/hooks/umrah/use-manasik';
import { useLanguage } from '@/hooks/use-language';
import { DuaCard } from './DuaCard';
import { PillarSteps } from './PillarSteps';
import { Prohibitions } from './Prohibitions';
import { StepDrawing } from './StepDrawing';

const notes = [
  ['women', 'woman'],
  ['elderly', 'heart'],
] as const;

export function StepGuide({ open, onFinish }: { open: OpenStep; onFinish: () => void }): ReactElement {
  const { t } = useTranslation('manasik');
  const language = useLanguage();
  const { step, duas } = open;
  const toCount = useLaps(step).laps.length < LAPS && step.counts;
  const finish = { label: t('finish'), onPress: onFinish };
  const count = step.counts && {
    label: t(`counter.${step.counts}.open`),
    onPress: () => router.setParams({ view: 'counter' }),
  };
  const [main, other] = toCount && count ? [count, finish] : [finish, count];

  return (
    <Page
      worksOffline
      width="wide"
      title={step.title[language]}
      back="/umrah/manasik"
      footer={<Button variant="featured" {...main} />}
    >
      <PillarSteps step={step} />
      <TwoPanes lead={<StepDrawing step={step} />}>
        <Column gap="xs">
          {step.isPillar && <Tag tone="solid" label={t('pillar')} />}
          <Text variant="title" level={2}>
            {step.summary[language]}
          </Text>
        </Column>
        <Card role="list" aria-label={t('actions')} gap="md">
          {step.actions.map((action, index) => (
            <Row key={action.en} role="listitem" gap="md" align="start">
              <NumberBadge small number={index + 1} />
              <Text grow>{action[language]}</Text>
            </Row>
          ))}
        </Card>
      </TwoPanes>
      <Grid minItemWidth={widths.listPane} maxColumns={2}>
        {notes.map(([who, icon]) => (
          <Card key={who} fill variant="pale" gap="xs">
            <IconText icon={icon} variant="body" tone="plain" strong>
              {t(who)}
            </IconText>
            <Text>{step[who][language]}</Text>
          </Card>
        ))}
      </Grid>
      <Section title={t('duas')}>
        <Grid minItemWidth={widths.listPane} maxColumns={Math.min(2, duas.length)}>
          {duas.map((dua) => (
            <DuaCard key={dua.name} dua={dua} />
          ))}
        </Grid>
      </Section>
      <Prohibitions {...open} />
      {other && <Button variant="outline" {...other} />}
    </Page>
  );
}
