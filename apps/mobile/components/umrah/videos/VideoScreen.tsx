import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, EmptyState, Loaded, Page, Section, Skeleton } from '@/components/ui';
import { useVideos } from '@/hooks/umrah/use-videos';
import { VIDEO_SHAPE } from './Player';
import { Theatre } from './Theatre';
import { VideoRow } from './VideoCards';

const OTHERS_SHOWN = 6;

export function VideoScreen(): ReactElement {
  const { t } = useTranslation(['videos', 'kit']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const videos = useVideos();
  const page = { title: t('title'), back: '/umrah/videos' };
  return (
    <Loaded query={videos} page={page} skeleton={<Skeleton aspectRatio={VIDEO_SHAPE} />}>
      {({ items }) => {
        const video = items.find((each) => each.id === id);
        if (!video)
          return (
            <Page {...page}>
              <EmptyState icon="videocam-off-outline" title={t('kit:missing.title')} body={t('kit:missing.body')} />
            </Page>
          );
        const others = items
          .filter((each) => each !== video)
          .sort((a, b) => Number(b.kind === video.kind) - Number(a.kind === video.kind))
          .slice(0, OTHERS_SHOWN);
        return (
          <Theatre key={id} video={video} onReload={() => void videos.refetch()}>
            {others.length > 0 && (
              <Section title={t('more')}>
                <CardList>
                  {others.map((other) => (
                    <VideoRow
                      key={other.id}
                      video={other}
                      subtitle={t(`kind.${other.kind}`)}
                      onPress={() => router.setParams({ id: other.id })}
                    />
                  ))}
                </CardList>
              </Section>
            )}
          </Theatre>
        );
      }}
    </Loaded>
  );
}
