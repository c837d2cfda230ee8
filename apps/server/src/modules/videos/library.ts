import { eq } from 'drizzle-orm';
import { Refusal, type Parsed, type Video } from '@sesafar/contract';
import { onlyRow, videos } from '@sesafar/database';
import { MAX_VIDEOS } from '@sesafar/rules';
import type { Answer, Caller, Viewer } from '../../http/handler';
import { mapPage, selectPage } from '../../http/paging';
import { findById, found } from '../../http/records';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import { recorderOf } from '../audit/recorded';

const recorded = recorderOf<typeof videos.$inferSelect>(({ title }) => title);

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

export async function addVideo(
  { db, transactOnce, settings }: Services,
  admin: Viewer,
  details: Parsed<'addVideo'>,
): Promise<Video> {
  const { id } = await transactOnce(async (tx) => {
    if ((await tx.$count(videos)) >= MAX_VIDEOS) throw new Refusal('limit_reached', { limit: MAX_VIDEOS });
    return onlyRow(await recorded(tx, admin, 'addVideo', tx.insert(videos).values(details).returning()));
  });
  return withPlayer(settings, await findById(db, videos, id));
}

export function updateVideo(
  { transact, settings }: Services,
  admin: Viewer,
  { id, ...details }: Parsed<'updateVideo'>,
): Promise<Video> {
  return transact(async (tx) => {
    const update = tx.update(videos).set(details).where(eq(videos.id, id));
    return withPlayer(settings, found(await recorded(tx, admin, 'updateVideo', update.returning())));
  });
}

export function deleteVideo({ transact }: Services, admin: Viewer, { id }: Parsed<'deleteVideo'>): Promise<unknown> {
  return transact((tx) => recorded(tx, admin, 'deleteVideo', tx.delete(videos).where(eq(videos.id, id)).returning()));
}
