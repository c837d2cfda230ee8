import { and, eq, isNull, sql } from 'drizzle-orm';
import { invalidField, Refusal, type Parsed } from '@sesafar/contract';
import { chatThreads, onlyRow, orderEvents, orders, users, type Database } from '@sesafar/database';
import { inTouchSince, sideOf } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { findById, found, permit } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { recordAct, type Deed } from '../audit/record-act';
import { requireReader } from '../orders/audience';
import { markAllSidesStale, partyTo, permitAsking } from './conversations';
import { getThread, type ThreadRow } from './read-threads';
import { checkAssignee } from './team';

type Thread = Answer<'getThread'>;

const deedOn = ({ id, userId }: Pick<ThreadRow, 'id' | 'userId'>): Deed => ({ subjectId: id, aboutId: userId });

/** For a change, which someone who only looks on cannot make. */
export async function lockThread(tx: Transaction, viewer: Viewer, id: string): Promise<ThreadRow> {
  const rows = await tx.select().from(chatThreads).where(eq(chatThreads.id, id)).for('no key update');
  const thread = await partyTo(tx, viewer, rows);
  permit(sideOf(viewer, thread) !== 'onlooker');
  return thread;
}

export async function requireInTouch(db: Database, orderId: string, now: Date): Promise<void> {
  const { status, at, seq } = orderEvents;
  const events = await db.select({ status, at }).from(orderEvents).where(eq(orderEvents.orderId, orderId)).orderBy(seq);
  if (!inTouchSince('paid', events, now)) throw new Refusal('chat_unavailable');
}

export async function changeThread(
  tx: Transaction,
  thread: ThreadRow,
  changes: Partial<ThreadRow>,
): Promise<ThreadRow> {
  await tx.update(chatThreads).set(changes).where(eq(chatThreads.id, thread.id));
  await markAllSidesStale(tx, thread, 'threads');
  return { ...thread, ...changes };
}

/** A user has one thread for each subject, so its history goes on after it was closed. */
async function ensureThread(
  services: Services,
  viewer: Viewer,
  subject: Parsed<'openThreadWithUser'> & { partnerId?: string },
): Promise<Thread> {
  const thread = await services.transactOnce(async (tx) => {
    const opened = onlyRow(
      await tx
        .insert(chatThreads)
        .values({ ...subject, since: tx.now })
        .onConflictDoUpdate({
          target: [chatThreads.userId, chatThreads.orderId, chatThreads.partnerId],
          set: { state: sql`case ${chatThreads.state} when 'closed' then 'answered' else ${chatThreads.state} end` },
        })
        .returning({ id: chatThreads.id, userId: chatThreads.userId }),
    );
    await recordAct(tx, viewer, 'openThreadWithUser', deedOn(opened));
    return opened;
  });
  return getThread(services, viewer, thread);
}

/** Either side may open it, and both get the same one. */
async function openPartnerThread(services: Services, viewer: Viewer, orderId?: string | null): Promise<Thread> {
  if (!orderId) throw invalidField('orderId', 'Name the order whose partner the chat is with');
  const { db, clock } = services;
  const order = await findById(db, orders, orderId);
  const relation = await requireReader(db, viewer, order);
  permit(relation === 'pilgrim' || relation === 'partner');
  await requireInTouch(db, orderId, clock.now());
  return ensureThread(services, viewer, { userId: order.userId, orderId, partnerId: order.partnerId });
}

export async function openThread(
  services: Services,
  viewer: Viewer,
  { orderId, with: party }: Parsed<'openThread'>,
): Promise<Thread> {
  if (party === 'partner') return openPartnerThread(services, viewer, orderId);
  await permitAsking(services, viewer, orderId);
  return ensureThread(services, viewer, { userId: viewer.id, orderId });
}

export async function openThreadWithUser(
  services: Services,
  admin: Viewer,
  { userId, orderId }: Parsed<'openThreadWithUser'>,
): Promise<Thread> {
  const { db } = services;
  const user = found(
    await db
      .select()
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletedAt))),
  );
  if (user.role === 'admin') throw invalidField('userId', 'Name someone outside the team');
  if (orderId && (await db.$count(orders, and(eq(orders.id, orderId), eq(orders.userId, userId)))) === 0)
    throw invalidField('orderId', 'Name an order of this user');
  return ensureThread(services, admin, { userId, orderId });
}

export async function assignThread(
  services: Services,
  admin: Viewer,
  { id, assigneeId }: Parsed<'assignThread'>,
): Promise<Thread> {
  await services.transact(async (tx) => {
    await checkAssignee(tx, assigneeId);
    const thread = await lockThread(tx, admin, id);
    if (thread.assigneeId === assigneeId) return;
    await changeThread(tx, thread, { assigneeId });
    await recordAct(tx, admin, 'assignThread', deedOn(thread));
  });
  return getThread(services, admin, { id });
}

export async function closeThread(
  services: Services,
  admin: Viewer,
  { id, lastSeq = Infinity }: Parsed<'closeThread'>,
): Promise<Thread> {
  await services.transact(async (tx) => {
    const thread = await lockThread(tx, admin, id);
    if (thread.state === 'closed') return;
    if (thread.lastSeq > lastSeq) throw new Refusal('unseen_message');
    await changeThread(tx, thread, { state: 'closed', since: tx.now });
    await recordAct(tx, admin, 'closeThread', deedOn(thread));
  });
  return getThread(services, admin, { id });
}
