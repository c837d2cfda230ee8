import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { Refusal } from '@sesafar/contract';
import { onlyRow, travellers, users, type Database } from '@sesafar/database';
import { targetKind, type Language } from '@sesafar/rules';
import type { Answer } from '../../http/handler';
import { found } from '../../http/records';
import { markStale } from '../../realtime/rooms';
import type { Transaction } from '../../transaction';
import { employerId, roleAtWork } from './company-accounts';

export type UserRow = typeof users.$inferSelect;

export const isActiveAdmin = and(eq(users.role, 'admin'), eq(users.status, 'active'), isNull(users.deletedAt));

export async function readUser(db: Database, id: string): Promise<Answer<'getMe'>> {
  const { birthDate, gender, nationality } = travellers;
  const user = found(
    await db
      .select({ ...getTableColumns(users), birthDate, gender, nationality, employerId })
      .from(users)
      .innerJoin(travellers, eq(travellers.id, users.id))
      .where(eq(users.id, id)),
  );
  return { ...user, ...roleAtWork(user) };
}

/** Makes one account's checkouts, its counted additions and its closing take turns. */
export async function lockUser(tx: Transaction, id: string): Promise<UserRow> {
  const user = found(await tx.select().from(users).where(eq(users.id, id)).for('no key update'));
  if (user.deletedAt) throw new Refusal('not_found');
  return user;
}

/** The change shows in the user's open apps without a new sign-in. */
export async function changeUser(tx: Transaction, id: string, changes: Partial<UserRow>): Promise<void> {
  await tx
    .update(users)
    .set({ ...changes, id })
    .where(eq(users.id, id));
  markStale(tx, [id], 'account');
}

/** The id of the account with this e-mail address or phone, which is made as a pilgrim if there is none. */
export async function ensureUser(tx: Transaction, target: string, language: Language): Promise<string> {
  const kind = targetKind(target);
  const { id } = onlyRow(
    await tx
      .insert(users)
      .values({ [kind]: target, language, createdAt: tx.now })
      .onConflictDoUpdate({ target: users[kind], set: { [kind]: target } })
      .returning({ id: users.id }),
  );
  await tx.insert(travellers).values({ id, userId: id }).onConflictDoNothing();
  return id;
}
