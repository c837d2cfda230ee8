import { desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { broadcasts, onlyRow, users } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { readIdCursor, toPage } from '../../http/paging';
import type { Services } from '../../services';
import { inAudience } from './audience';

function readBroadcasts({ db }: Services, where: SQL | undefined, limit: number): Promise<Answer<'sendBroadcast'>[]> {
  return db
    .select({ ...getTableColumns(broadcasts), authorName: users.name })
    .from(broadcasts)
    .innerJoin(users, eq(users.id, broadcasts.authorId))
    .where(where)
    .orderBy(desc(broadcasts.id))
    .limit(limit);
}

export async function listBroadcasts(
  services: Services,
  _admin: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Answer<'listBroadcasts'>> {
  const before = readIdCursor(cursor);
  return toPage(
    await readBroadcasts(services, before ? lt(broadcasts.id, before) : undefined, limit + 1),
    limit,
    ({ id }) => id,
  );
}

export async function countAudience(
  { db, clock }: Services,
  _admin: Viewer,
  { audience }: Parsed<'countAudience'>,
): Promise<Answer<'countAudience'>> {
  return { recipientCount: await db.$count(users, inAudience(audience, clock.now())) };
}

/** Only records the broadcast. The recurring job sends it. */
export async function sendBroadcast(
  services: Services,
  admin: Viewer,
  details: Parsed<'sendBroadcast'>,
): Promise<Answer<'sendBroadcast'>> {
  const counted = await countAudience(services, admin, details);
  const { id } = await services.transactOnce(async (tx) =>
    onlyRow(
      await tx
        .insert(broadcasts)
        .values({ ...details, ...counted, authorId: admin.id, createdAt: tx.now })
        .returning({ id: broadcasts.id }),
    ),
  );
  return onlyRow(await readBroadcasts(services, eq(broadcasts.id, id), 1));
}
