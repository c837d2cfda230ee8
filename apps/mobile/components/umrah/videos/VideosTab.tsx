import { widths } from '@sesafar/design-tokens';
import { videoKinds } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Grid, IconText, Loaded, OfflineBanner, Scroll, Section, Skeleton, useWide } from '@/components/ui';
import { useVideos } from '@/hooks/umrah/use-videos';
import { VideoTile } from './VideoCards';

export function VideosTab(): ReactElement {
  const { t } = useTranslation('videos');
  const videos = useVideos();
  const tileWidth = useWide() ? widths.card : widths.tile;
  const shelves = videoKinds
    .map((kind) => ({ kind, shelved: videos.data?.items.filter((video) => video.kind === kind) ?? [] }))
    .filter(({ shelved }) => shelved.length > 0);
  return (
    <>
      <OfflineBanner query={videos} />
      <Scroll onRefresh={videos.refetch}>
        <Loaded
          query={videos}
          skeleton={
            <Grid minItemWidth={tileWidth}>
              {[1, 2, 3, 4].map((key) => (
                <Skeleton key={key} aspectRatio={1} />
              ))}
            </Grid>
          }
        >
          {() =>
            shelves.length === 0 ? (
              <EmptyState
                icon="videocam-outline"
                title={t('empty.title')}
                body={t('empty.body')}
                action={{ label: t('empty.action'), onPress: () => router.replace('/umrah/manasik') }}
              />
            ) : (
              <>
                {shelves.map(({ kind, shelved }) => (
                  <Section key={kind} title={t(`kinds.${kind}`)}>
                    <Grid minItemWidth={tileWidth}>
                      {shelved.map((video) => (
                        <VideoTile key={video.id} video={video} />
                      ))}
                    </Grid>
                  </Section>
                ))}
                <IconText icon="wifi" variant="caption" tone="muted">
                  {t('dataUse')}
                </IconText>
              </>
            )
          }
        </Loaded>
      </Scroll>
    </>
  );
}
