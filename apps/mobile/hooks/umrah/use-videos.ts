import { MAX_VIDEOS } from '@sesafar/rules';
import { type ApiQuery, useApiQuery } from '@/hooks/use-api';
import { useWatchForNews } from '@/hooks/use-on-screen';

export function useVideos(): ApiQuery<'listVideos'> {
  return useApiQuery('listVideos', { limit: MAX_VIDEOS }, useWatchForNews());
}
