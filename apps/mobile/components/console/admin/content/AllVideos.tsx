import type { Video } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, EmptyState, Loaded, Notice, SkeletonRows } from '@/components/ui';
import { VideoRow } from '@/components/umrah/videos/VideoCards';
import { useVideos } from '@/hooks/umrah/use-videos';
import { dotted } from '@/lib/figures';
import { ContentPage } from './ContentPage';
import { VideoSheet } from './VideoSheet';

export function AllVideos(): ReactElement {
  const { t } = useTranslation(['content', 'videos']);
  const videos = useVideos();
  const [editing, setEditing] = useState<{ video?: Video }>();
  const add = { label: t('videos.add'), icon: 'add', onPress: () => setEditing({}) } as const;
  return (
    <ContentPage title={t('videos.title')} query={videos} action={add}>
      {videos.data?.items[0]?.playerUrl === null && <Notice tone="wrong" body={t('videos:noPlayer')} />}
      <Loaded query={videos} skeleton={<SkeletonRows picture />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="videocam-outline"
              title={t('videos:empty.title')}
              body={t('videos.emptyBody')}
              action={add}
            />
          ) : (
            <CardList>
              {items.map((video) => (
                <VideoRow
                  key={video.id}
                  video={video}
                  subtitle={dotted(t(`videos:kind.${video.kind}`), video.sourceId)}
                  onPress={() => setEditing({ video })}
                />
              ))}
            </CardList>
          )
        }
      </Loaded>
      {editing && <VideoSheet {...editing} onClose={() => setEditing(undefined)} />}
    </ContentPage>
  );
}
