import { isDeepStrictEqual } from 'node:util';
import { desc, eq, sql } from 'drizzle-orm';
import { byId, topicsChangedBy, type PageQuery, type RouteName } from '@sesafar/contract';
import { companyActs, offerings, slots, users } from '@sesafar/database';
import { later, MINUTE_MS } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transact, Transaction, TransactOnce } from '../../transaction';
import { partnerIdOf } from '../partner-console/company';
import { accountsOfCompany, ownedCompanyOf } from '../people/company-accounts';

const idIn = (record: unknown): string | undefined => byId.safeParse(record).data?.id;

/** A retry, or a run of like changes to one thing, is one line. */
async function recordCompanyAct(
  tx: Transaction,
  act: Omit<typeof companyActs.$inferSelect, 'id' | 'at'>,
): Promise<void> {
  const [last] = await tx
    .select()
    .from(companyActs)
    .where(eq(companyActs.partnerId, act.partnerId))
    .orderBy(desc(companyActs.id))
    .limit(1);
  const repeats = last && last.at > later(tx.now, -MINUTE_MS) && isDeepStrictEqual({ ...last, ...act }, last);
  if (!repeats) await tx.insert(companyActs).values({ ...act, at: tx.now });
}

/**
 * The services for a change made in a company's console. The first transaction that commits also records who made it,
 * and tells their colleagues' open apps.
 */
export function actingForCompany(services: Services, actor: Viewer, action: RouteName, input: unknown): Services {
  const partnerId = partnerIdOf(actor);
  let recorded = false;
  const recording =
    (transact: Transact): Transact =>
    async (work) => {
      const result = await transact(async (tx) => {
        const made = await work(tx);
        if (recorded) return made;
        const subjectId = idIn(input) ?? idIn(made) ?? null;
        await recordCompanyAct(tx, { partnerId, actorId: actor.id, action, subjectId });
        const colleagues = (await accountsOfCompany(tx, partnerId)).filter((id) => id !== actor.id);
        markStale(tx, colleagues, ...topicsChangedBy(action));
        return made;
      });
      recorded = true;
      return result;
    };
  return {
    ...services,
    transact: recording(services.transact),
    transactOnce: recording(services.transactOnce as Transact) as TransactOnce,
  };
}

export function listCompanyActs({ db }: Services, owner: Viewer, page: PageQuery): Promise<Answer<'listCompanyActs'>> {
  const { id, action, at, subjectId } = companyActs;
  const acts = db
    .select({ id, action, at, actorName: users.name, title: offerings.title, startDate: slots.startDate })
    .from(companyActs)
    .innerJoin(users, eq(users.id, companyActs.actorId))
    .leftJoin(slots, eq(slots.id, subjectId))
    .leftJoin(offerings, eq(offerings.id, sql`coalesce(${slots.offeringId}, ${subjectId})`));
  return selectPage(acts, { by: [id], where: eq(companyActs.partnerId, ownedCompanyOf(owner)) }, page);
}
