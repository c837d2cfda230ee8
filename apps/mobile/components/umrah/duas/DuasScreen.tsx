import type { DuaTopic } from '@sesafar/companion';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, CardList, Grid, type IconName, IconTile, ListRow, Page, Section } from '@/components/ui';
import { useManasik } from '@/hooks/umrah/use-manasik';
import { useLanguage } from '@/hooks/use-language';

const icons: Record<DuaTopic['id'], IconName> = {
  journey: 'airplane',
  'after-prayer': 'hands-praying',
  'morning-evening': 'partly-sunny',
  places: 'mosque',
  'travel-prayer': 'person-praying',
  funeral: 'people',
};

export function DuasScreen(): ReactElement {
  const { t } = useTranslation('duas');
  const language = useLanguage();
  const door = ({ id, title, summary }: DuaTopic): Parameters<typeof IconTile>[0] => ({
    icon: icons[id],
    title: title[language],
    subtitle: summary[language],
    onPress: () => router.push(`/duas/${id}`),
  });
  return (
    <Page worksOffline title={t('title')} back="/umrah">
      <Bundled query={useManasik()}>
        {({ duaTopics }) => (
          <>
            <Grid maxColumns={2}>
              {duaTopics.map(
                (topic) =>
                  !topic.isGuide && (
                    <IconTile key={topic.id} {...door(topic)} count={topic.duas.length} countTone="neutral" />
                  ),
              )}
            </Grid>
            <Section title={t('guides')}>
              <CardList>
                {duaTopics.map((topic) => topic.isGuide && <ListRow key={topic.id} {...door(topic)} />)}
                <ListRow
                  icon="kaaba"
                  title={t('umrah.title')}
                  subtitle={t('umrah.summary')}
                  onPress={() => router.dismissTo('/umrah/manasik')}
                />
              </CardList>
            </Section>
          </>
        )}
      </Bundled>
    </Page>
  );
}
