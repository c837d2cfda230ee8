import type { Handlers } from '../../http/handler';
import { addVideo, deleteVideo, listVideos, previewVideo, updateVideo } from './library';

export const videosHandlers = {
  listVideos,
  previewVideo,
  addVideo,
  updateVideo,
  deleteVideo,
} satisfies Partial<Handlers>;
