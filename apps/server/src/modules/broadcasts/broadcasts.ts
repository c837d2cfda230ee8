import { eq, getTableColumns } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { broadcasts, onlyRow, users } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { findById } from '../../http/records';
import type { Services } from '../../services';
import { recordAct } from '../audit/record-act';
import { inAudience } from './audience';

export function listBroadcasts({ db }: Services, _admin: Viewer, page: PageQuery): Promise<Answer<'listBroadcasts'>> {
  const selection = db
    .select({ ...getTableColumns(broadcasts), authorName: users.name })
    .from(broadcasts)
    .innerJoin(users, eq(users.id, broadcasts.authorId));
  return selectPage(selection, { by: [broadcasts.id] }, page);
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
  const { id } = await services.transactOnce(async (tx) => {
    const broadcast = onlyRow(
      await tx
        .insert(broadcasts)
        .values({ ...details, ...counted, authorId: admin.id, createdAt: tx.now })
        .returning(),
    );
    await recordAct(tx, admin, 'sendBroadcast', { subjectId: broadcast.id, label: broadcast.title });
    return broadcast;
  });
  return { ...(await findById(services.db, broadcasts, id)), authorName: admin.name };
}
