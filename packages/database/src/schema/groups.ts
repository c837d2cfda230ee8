import { boolean, index, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { slots } from './catalog';
import { travellers, userRef } from './people';

export const companionGroups = pgTable(
  'companion_groups',
  {
    id: primaryId(),
    name: text().notNull(),
    /** Only a departure's group can be without a leader. Its pilgrims see nothing of it then. */
    ownerId: userRef(),
    /** The departure whose roster is its roll. */
    slotId: uuid()
      .unique('one_group_a_departure')
      .references(() => slots.id, { onDelete: 'cascade' }),
    joinCode: text().notNull().unique('one_group_a_code'),
    meeting: jsonb().$type<Record<'place' | 'date' | 'time' | 'note' | 'sentAt', string>>(),
    /** The latest. It stays once it has ended, so that marks which come late cannot start it again. */
    rollCall: jsonb().$type<{ id: string; startedAt: string; ended?: boolean }>(),
  },
  (t) => [index('groups_by_owner').on(t.ownerId)],
);

const groupRef = () =>
  uuid()
    .notNull()
    .references(() => companionGroups.id, { onDelete: 'cascade' });

export const groupMembers = pgTable(
  'group_members',
  {
    id: primaryId(),
    groupId: groupRef(),
    userId: userRef().notNull(),
    phone: text().notNull(),
    /** The row only keeps their number. They are a member for as long as they are on the roster. */
    byRoster: boolean().notNull().default(false),
  },
  (t) => [unique('in_a_group_once').on(t.groupId, t.userId), index('memberships_by_user').on(t.userId, t.id)],
);

/** Travellers in a member's care whom that member has put on the roll. */
export const groupWards = pgTable(
  'group_wards',
  {
    groupId: groupRef(),
    travellerId: uuid()
      .notNull()
      .references(() => travellers.id),
  },
  (t) => [primaryKey({ columns: [t.groupId, t.travellerId] }), index('wards_by_traveller').on(t.travellerId)],
);

export const rollMarks = pgTable(
  'roll_marks',
  {
    groupId: groupRef(),
    rollCallId: uuid().notNull(),
    /** A traveller, or an office pilgrim. */
    personId: uuid().notNull(),
    present: boolean().notNull(),
    /** When it was made, which may be long before it was sent. */
    at: moment().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.groupId, t.rollCallId, t.personId] }),
    index('marks_by_person').on(t.personId, t.at),
  ],
);

export const leaderInvitations = pgTable(
  'leader_invitations',
  { groupId: groupRef().primaryKey(), target: text().notNull(), expiresAt: moment().notNull() },
  (t) => [index('leader_invitations_by_target').on(t.target)],
);
