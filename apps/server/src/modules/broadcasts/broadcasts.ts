import { eq, getTableColumns } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { broadcasts, onlyRow, users } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import type { Services } from '../../services';
import { inAudience } from './audience';

function selectBroadcasts({ db }: Services) {
  return db
    .select({ ...getTableColumns(broadcasts), authorName: users.name })
    .from(broadcasts)
    .innerJoin(users, eq(users.id, broadcasts.authorId));
}

export function listBroadcasts(services: Services, _admin: Viewer, page: PageQuery): Promise<Answer<'listBroadcasts'>> {
  return selectPage(selectBroadcasts(services), { by: [broadcasts.id] }, page);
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
  return onlyRow(await selectBroadcasts(services).where(eq(broadcasts.id, id)));
}
