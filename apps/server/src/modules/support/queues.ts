import { count, eq, min, sum } from 'drizzle-orm';
import { chatThreads, onlyRow, tickets, type Database } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { waitsForTeam } from './inboxes';

type ForBoth<Figure> = Record<'chats' | 'tickets', Figure>;

async function forBoth<Figure>(
  read: (table: typeof chatThreads | typeof tickets) => Promise<Figure>,
): Promise<ForBoth<Figure>> {
  return { chats: await read(chatThreads), tickets: await read(tickets) };
}

/** How many wait for the team, and since when the oldest has. */
export function readSupportQueues(db: Database): Promise<ForBoth<{ count: number; oldestAt: Date | null }>> {
  return forBoth(async (table) =>
    onlyRow(
      await db
        .select({ count: count(), oldestAt: min(table.since) })
        .from(table)
        .where(waitsForTeam(table)),
    ),
  );
}

export function countUnreadSupport({ db }: Services, viewer: Viewer): Promise<ForBoth<number>> {
  return forBoth(async (table) =>
    Number(
      onlyRow(
        await db
          .select({ unread: sum(table.userUnread) })
          .from(table)
          .where(eq(table.userId, viewer.id)),
      ).unread,
    ),
  );
}
