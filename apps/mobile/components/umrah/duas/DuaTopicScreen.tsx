import { widths } from '@sesafar/design-tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, Card, Grid, IconText, Page, Points, Scroll, Text } from '@/components/ui';
import { KeepAwake } from '@/components/umrah/KeepAwake';
import { PlayerBar } from '@/components/umrah/recitation/PlayerBar';
import { useDuaTopic } from '@/hooks/umrah/use-manasik';
import { useLanguage } from '@/hooks/use-language';
import { DuaCards } from './DuaCards';

export function DuaTopicScreen(): ReactElement {
  const { t } = useTranslation(['duas', 'manasik']);
  const language = useLanguage();
  const { topic: id } = useLocalSearchParams<{ topic: string }>();
  return (
    <Bundled query={useDuaTopic(id)} page={{ title: t('title'), back: '/duas' }}>
      {({ topic, duas }) => (
        <Page worksOffline scroll={false} width="wide" title={topic.title[language]} back="/duas">
          <KeepAwake />
          <Scroll>
            {topic.advice.length > 0 && (
              <Grid minItemWidth={2 * widths.tile} maxColumns={topic.advice.length}>
                {topic.advice.map(({ title, inOrder, points }, index) => (
                  <Card key={title.en} fill padding="lg" variant={index === 0 ? 'cream' : 'hairline'}>
                    <Text variant="heading" level={2}>
                      {title[language]}
                    </Text>
                    <Points from={inOrder ? 1 : undefined}>
                      {points.map((point) => (
                        <Text key={point.en}>{point[language]}</Text>
                      ))}
                    </Points>
                  </Card>
                ))}
              </Grid>
            )}
            {duas.length > 0 && <DuaCards duas={duas} />}
            {topic.isGuide && (
              <IconText icon="information-circle-outline" variant="small">
                {t('manasik:schools')}
              </IconText>
            )}
          </Scroll>
          <PlayerBar />
        </Page>
      )}
    </Bundled>
  );
}
