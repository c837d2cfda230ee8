import { and, asc, eq, inArray, sql } from 'drizzle-orm';
import { companionGroups, groupMembers, orders, rosterPeople, users, type Database } from '@sesafar/database';
import { groupedBy } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { membersOf, readTies } from '../family/ties';
import { accountsOfCompany } from '../people/company-accounts';

type OrderGroup = Omit<Answer<'listOrderGroups'>['items'][number], 'member'>;

// From one row, so that a hand-over never pairs the new leader's name with the old one's number.
const leader = { name: users.name, phone: groupMembers.phone };
const isLeader = and(eq(groupMembers.groupId, companionGroups.id), eq(groupMembers.userId, companionGroups.ownerId));

export async function readSlotLeader(db: Database, slotId: string): Promise<OrderGroup['leader'] | undefined> {
  const [row] = await db
    .select(leader)
    .from(companionGroups)
    .innerJoin(groupMembers, isLeader)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(eq(companionGroups.slotId, slotId));
  return row;
}

/** Of those orders whose departure has a group with a leader. */
export async function readOrderGroups(db: Database, orderIds: string[]): Promise<OrderGroup[]> {
  if (orderIds.length === 0) return [];
  const { id: groupId, name, meeting } = companionGroups;
  const presentAt = sql<Date | null>`(
    select max(at) from roll_marks where person_id = ${rosterPeople.travellerId} and group_id = ${groupId} and present)`;
  const traveller = { travellerId: sql<string>`${rosterPeople.travellerId}`, name: rosterPeople.name, presentAt };
  const rows = await db
    .select({ id: orders.id, groupId, name, meeting, leader, traveller })
    .from(rosterPeople)
    .innerJoin(orders, eq(orders.id, rosterPeople.orderId))
    .innerJoin(companionGroups, eq(companionGroups.slotId, orders.slotId))
    .innerJoin(groupMembers, isLeader)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(inArray(rosterPeople.orderId, orderIds))
    .orderBy(asc(orders.startDate), asc(rosterPeople.id));
  return [...groupedBy(rows, ({ id }) => id).values()].flatMap((party) =>
    party[0] ? { ...party[0], presence: party.map((row) => row.traveller) } : [],
  );
}

export async function listOrderGroups({ db }: Services, viewer: Viewer): Promise<Answer<'listOrderGroups'>> {
  const { followed } = await readTies(db, viewer.id);
  const grouped = await db
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(companionGroups, eq(companionGroups.slotId, orders.slotId))
    .where(inArray(orders.userId, [viewer.id, ...followed]));
  const groups = await readOrderGroups(
    db,
    grouped.map(({ id }) => id),
  );
  const travels = ({ presence }: OrderGroup): boolean => presence.some(({ travellerId }) => travellerId === viewer.id);
  return { items: groups.map((group) => ({ ...group, member: travels(group) })), nextCursor: null };
}

/** Refreshes the partner's screens, and those of whoever booked or follows these travellers, or any on the departure. */
export async function tellThoseAtHome(
  tx: Transaction,
  { slotId, partnerId }: Record<'slotId' | 'partnerId', string>,
  travellerIds?: string[],
): Promise<void> {
  const households = await tx
    .selectDistinct({ ids: sql<string[]>`(array(${membersOf(sql`orders.user_id`)}) || orders.user_id)::text[]` })
    .from(rosterPeople)
    .innerJoin(orders, eq(orders.id, rosterPeople.orderId))
    .where(and(eq(rosterPeople.slotId, slotId), travellerIds && inArray(rosterPeople.travellerId, travellerIds)));
  markStale(tx, [...households.flatMap(({ ids }) => ids), ...(await accountsOfCompany(tx, partnerId))], 'groups');
}

/** For a change to a roster, which its group's leader has no other way to hear of. */
export async function tellLeader(tx: Transaction, slotId: string): Promise<void> {
  const group = await tx.query.companionGroups.findFirst({ where: eq(companionGroups.slotId, slotId) });
  if (group?.ownerId) markStale(tx, [group.ownerId], 'groups');
}
