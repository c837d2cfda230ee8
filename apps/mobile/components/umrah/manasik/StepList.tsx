import type { Step } from '@sesafar/companion';
import { sizes, space, widths } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { stepDrawings } from '@/assets/manasik';
import { Card, Column, Grid, Icon, Picture, Row, Tag, Text, useLargeText } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useLocalPrefs } from '@/stores/local-prefs';

export function StepList({ steps, numbered }: { steps: Step[]; numbered?: boolean }): ReactElement {
  const { t } = useTranslation('manasik');
  const language = useLanguage();
  const roomy = !useLargeText();
  const finished = useLocalPrefs((prefs) => prefs.finishedSteps);
  return (
    <Grid minItemWidth={widths.listPane - space.xxl} gap="sm">
      {steps.map(({ id, title, summary, isPillar }, index) => (
        <Card key={id} fill padding="sm" onPress={() => router.push(`/manasik/${id}`)}>
          <Row gap="md">
            {roomy && <Picture source={stepDrawings[id].source} size={sizes.thumbnail} />}
            <Column grow gap="xxs">
              <Row wrap>
                <Text strong>{numbered ? `${index + 1}. ${title[language]}` : title[language]}</Text>
                {finished.includes(id) ? (
                  <Tag tone="good" icon="checkmark" label={t('done')} />
                ) : (
                  isPillar && <Tag label={t('pillar')} />
                )}
              </Row>
              <Text variant="small" tone="muted">
                {summary[language]}
              </Text>
            </Column>
            <Icon name="chevron-forward" size="sm" />
          </Row>
        </Card>
      ))}
    </Grid>
  );
}
