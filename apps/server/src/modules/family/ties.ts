import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { familyLinks, statement, type Args, type Database } from '@sesafar/database';

export interface Ties {
  /** The members who follow this user's orders. */
  followers: string[];
  /** The pilgrims whose orders this user follows. */
  followed: string[];
  /** Those of the followed who let this user book. */
  booksFor: string[];
}

const selectLiveLinks = statement((db, { userId }: Args<{ userId: string }>) =>
  db
    .select({ pilgrimId: familyLinks.pilgrimId, memberId: familyLinks.memberId, canBook: familyLinks.canBook })
    .from(familyLinks)
    .where(
      and(eq(familyLinks.state, 'accepted'), or(eq(familyLinks.pilgrimId, userId), eq(familyLinks.memberId, userId))),
    ),
);

/** Every family right comes from here, and is read at each request. */
export async function readTies(db: Database, userId: string): Promise<Ties> {
  const links = await selectLiveLinks(db, { userId });
  const asMember = links.filter((link) => link.memberId === userId);
  return {
    followers: links.flatMap((link) => (link.pilgrimId === userId && link.memberId) || []),
    followed: asMember.map((link) => link.pilgrimId),
    booksFor: asMember.filter((link) => link.canBook).map((link) => link.pilgrimId),
  };
}

export const membersOf = (pilgrimId: SQL): SQL =>
  sql`select member_id from family_links where pilgrim_id = ${pilgrimId} and state = 'accepted'`;

export const letsBook = (pilgrimId: SQL, memberId: SQL): SQL =>
  sql`exists (${membersOf(pilgrimId)} and member_id = ${memberId} and can_book)`;

/** Selects each `member_id` to be told of a pilgrim's order. The lock keeps a notice from landing just after its link ended. */
export const followersOf = (pilgrimId: SQL): SQL => sql`${membersOf(pilgrimId)} for share`;
