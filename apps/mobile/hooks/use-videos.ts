import { MAX_VIDEOS } from '@sesafar/rules';
import { type ApiQuery, useApiQuery } from './use-api';

export function useVideos(): ApiQuery<'listVideos'> {
  return useApiQuery('listVideos', { limit: MAX_VIDEOS });
}
