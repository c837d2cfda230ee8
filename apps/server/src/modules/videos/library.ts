import { eq } from 'drizzle-orm';
import type { Parsed, Video } from '@sesafar/contract';
import { videos } from '@sesafar/database';
import { MAX_VIDEOS } from '@sesafar/rules';
import type { Answer, Caller, Viewer } from '../../http/handler';
import { mapPage, selectPage } from '../../http/paging';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import { contentEditor } from '../audit/content-editor';

const editor = contentEditor(videos, { name: 'Video', limit: MAX_VIDEOS, labelOf: ({ title }) => title });

function withPlayer<Row extends { sourceId: string }>(settings: Settings, row: Row): Row & Pick<Video, 'playerUrl'> {
  return {
    ...row,
    playerUrl: settings.videoPlayerUrl?.replaceAll('{sourceId}', encodeURIComponent(row.sourceId)) ?? null,
  };
}

export async function listVideos(
  { db, settings }: Services,
  _caller: Caller,
  { kind, ...page }: Parsed<'listVideos'>,
): Promise<Answer<'listVideos'>> {
  const ofKind = { by: [videos.id], where: kind && eq(videos.kind, kind), oldestFirst: true };
  return mapPage(await selectPage(db.select().from(videos), ofKind, page), (row) => withPlayer(settings, row));
}

export function previewVideo(
  { settings }: Services,
  _admin: Viewer,
  source: Parsed<'previewVideo'>,
): Answer<'previewVideo'> {
  return withPlayer(settings, source);
}

export async function addVideo(services: Services, admin: Viewer, details: Parsed<'addVideo'>): Promise<Video> {
  return withPlayer(services.settings, await editor.add(services, admin, details));
}

export async function updateVideo(services: Services, admin: Viewer, details: Parsed<'updateVideo'>): Promise<Video> {
  return withPlayer(services.settings, await editor.update(services, admin, details));
}

export const deleteVideo = editor.delete;
