import { index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { userRef } from './people';

export const companionGroups = pgTable(
  'companion_groups',
  {
    id: primaryId(),
    name: text().notNull(),
    ownerId: userRef().notNull(),
    joinCode: text().notNull().unique('one_group_a_code'),
    meeting: jsonb().$type<Record<'place' | 'date' | 'time' | 'note' | 'sentAt', string>>(),
    rollCall: jsonb().$type<Record<'id' | 'startedAt', string>>(),
  },
  (t) => [index('groups_by_owner').on(t.ownerId)],
);

export const groupMembers = pgTable(
  'group_members',
  {
    id: primaryId(),
    groupId: uuid()
      .notNull()
      .references(() => companionGroups.id),
    userId: userRef().notNull(),
    phone: text().notNull(),
    presentAt: moment(),
  },
  (t) => [unique('in_a_group_once').on(t.groupId, t.userId), index('memberships_by_user').on(t.userId, t.id)],
);
