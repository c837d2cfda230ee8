import { video, videoDetails } from '../content';
import { byId, id, ifStated, pageOf, pageQuery } from '../fields';
import type { RouteTable } from '../route';

export const videosRoutes = {
  listVideos: {
    method: 'GET',
    path: '/videos',
    summary: 'Videos and live streams, in the order that they were added',
    access: 'public',
    reads: ['videos'],
    input: pageQuery.extend({ kind: ifStated(videoDetails.shape.kind) }),
    output: pageOf(video),
  },
  previewVideo: {
    method: 'GET',
    path: '/admin/videos/preview',
    summary: 'The player URL for previewing an unsaved video',
    access: 'admin',
    reads: [],
    input: videoDetails.pick({ sourceId: true }),
    output: video.pick({ playerUrl: true }),
  },
  addVideo: {
    method: 'POST',
    path: '/admin/videos',
    summary: 'Adds a video',
    access: 'admin',
    changes: ['videos'],
    input: videoDetails,
    output: video,
    creates: true,
  },
  updateVideo: {
    method: 'PUT',
    path: '/admin/videos/:id',
    summary: 'Updates a video',
    access: 'admin',
    changes: ['videos'],
    input: videoDetails.extend({ id }),
    output: video,
  },
  deleteVideo: {
    method: 'DELETE',
    path: '/admin/videos/:id',
    summary: 'Deletes a video',
    access: 'admin',
    changes: ['videos'],
    input: byId,
  },
} as const satisfies RouteTable;
