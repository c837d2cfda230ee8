import { and, eq, inArray } from 'drizzle-orm';
import { Refusal } from '@sesafar/contract';
import { orders, travellers } from '@sesafar/database';
import { tabStatuses } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { refuseIfInUse } from '../accounts/refuse-if-in-use';
import { refuseIfLastAdmin } from '../accounts/suspension';
import { recordAct } from '../audit/record-act';
import { endAllSessions } from '../auth/end-sessions';
import { targetsOf } from '../family/links';
import { readTies } from '../family/ties';
import { discardFiles } from '../files/attach-file';
import { leaveAllGroups } from '../groups/membership';
import { readPayee } from '../payouts/payees';
import { changeUser, lockUser } from '../people/users';
import type { Holding, Subject } from './holding';
import { personalData } from './personal-data';

async function refuseIfSelling(tx: Transaction, partnerId: string): Promise<void> {
  const open = await tx.$count(
    orders,
    and(eq(orders.partnerId, partnerId), inArray(orders.status, tabStatuses.active)),
  );
  if (open > 0) throw new Refusal('account_in_use', { open: ['order'] });
  if ((await readPayee(tx, partnerId, tx.now)).payableIdr !== 0)
    throw new Refusal('account_in_use', { open: ['balance'] });
}

async function eraseHolding(tx: Transaction, subject: Subject, { table, rows, erase, file }: Holding): Promise<void> {
  if (erase === 'keep') return;
  const attached = file ? await tx.select({ key: file }).from(table).where(rows(subject)) : [];
  if (erase === 'delete') await tx.delete(table).where(rows(subject));
  else await tx.update(table).set(erase).where(rows(subject));
  await discardFiles(
    tx,
    attached.map(({ key }) => key).filter((key) => typeof key === 'string'),
  );
}

export function deleteMe({ transact }: Services, viewer: Viewer): Promise<void> {
  return transact(async (tx) => {
    if (viewer.role === 'admin') await refuseIfLastAdmin(tx, viewer.id);
    await lockUser(tx, viewer.id);
    // This waits for a relative's checkout that has one of these travellers, so the check below sees its order.
    await tx.update(travellers).set({ removedAt: tx.now }).where(eq(travellers.userId, viewer.id));
    await refuseIfInUse(tx, viewer.id);
    if (viewer.partnerId && !viewer.staff) await refuseIfSelling(tx, viewer.partnerId);

    const { followers, followed } = await readTies(tx, viewer.id);
    markStale(tx, [...followers, ...followed], 'family', 'notifications');
    await leaveAllGroups(tx, viewer.id);
    await endAllSessions(tx, viewer);
    const subject = { ...viewer, targets: targetsOf(viewer) };
    for (const each of personalData) await eraseHolding(tx, subject, each);
    await changeUser(tx, viewer.id, { deletedAt: tx.now });
    await recordAct(tx, viewer, 'deleteMe', { aboutId: viewer.id });
  });
}
