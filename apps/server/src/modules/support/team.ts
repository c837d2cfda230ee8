import { and, asc, eq } from 'drizzle-orm';
import { invalidField } from '@sesafar/contract';
import { users, type Database } from '@sesafar/database';
import type { Answer } from '../../http/handler';
import type { Services } from '../../services';
import { isActiveAdmin } from '../people/users';

export async function listTeam({ db }: Services): Promise<Answer<'listTeam'>> {
  const admins = await db.select().from(users).where(isActiveAdmin).orderBy(asc(users.name));
  return {
    items: admins.map(({ id, name, email, phone }) => ({ id, name: name || (email ?? phone ?? '') })),
    nextCursor: null,
  };
}

export async function checkAssignee(db: Database, assigneeId: string | null): Promise<void> {
  if (assigneeId && (await db.$count(users, and(eq(users.id, assigneeId), isActiveAdmin))) === 0)
    throw invalidField('assigneeId', 'Name an active admin');
}
