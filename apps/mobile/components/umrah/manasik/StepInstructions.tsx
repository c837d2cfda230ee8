import type { Step } from '@sesafar/companion';
import { widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Grid, IconText, Row, Tag, Text, TwoPanes } from '@/components/ui';
import { NumberBadge } from '@/components/umrah/NumberBadge';
import { useLanguage } from '@/hooks/use-language';
import { StepDrawing } from './StepDrawing';

const notes = [
  ['women', 'woman'],
  ['elderly', 'heart'],
] as const;

export function StepInstructions({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation('manasik');
  const language = useLanguage();
  return (
    <>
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
    </>
  );
}
