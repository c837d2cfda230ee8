import { relations, sql, type Column, type SQL } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { genders, languages, linkStates, roles, userStatuses } from '@sesafar/rules';
import { moment, primaryId } from '../columns';

/** What an admin finds an account by. */
export const findableText = ({ name, email, phone }: Record<'name' | 'email' | 'phone', Column>): SQL =>
  sql`(${name} || ' ' || coalesce(${email}, '') || ' ' || coalesce(${phone}, ''))`;

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    role: text({ enum: roles }).notNull().default('pilgrim'),
    status: text({ enum: userStatuses }).notNull().default('active'),
    /** Mirrors the user's own traveller, which holds their other personal details. */
    name: text().notNull().default(''),
    phone: text().unique(),
    email: text().unique(),
    language: text({ enum: languages }).notNull().default('id'),
    walletEnabled: boolean().notNull().default(false),
    /** When an admin switched it off, for as long as it stays off. */
    walletDisabledAt: moment(),
    createdAt: moment().notNull(),
    /** A deleted account keeps its row, without a name, for the money records that point to it. */
    deletedAt: moment(),
  },
  (t) => [
    index('users_by_role').on(t.role, t.id),
    index('users_by_text').using('gin', sql`${findableText(t)} gin_trgm_ops`),
    index('suspended_users')
      .on(t.id)
      .where(sql`status = 'suspended'`),
    index('enabled_wallets')
      .on(t.id)
      .where(sql`wallet_enabled`),
    index('disabled_wallets')
      .on(t.id)
      .where(sql`wallet_disabled_at is not null`),
    index('disabled_wallets_by_wait')
      .on(t.walletDisabledAt)
      .where(sql`wallet_disabled_at is not null`),
  ],
);

export const userRef = () => uuid().references(() => users.id);

export const travellers = pgTable(
  'travellers',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    name: text().notNull().default(''),
    birthDate: date(),
    gender: text({ enum: genders }),
    nationality: text().notNull().default('ID'),
    kinship: text().notNull().default(''),
    removedAt: moment(),
  },
  (t) => [
    index('travellers_by_user').on(t.userId, t.id),
    index('travellers_by_name').using('gin', t.name.op('gin_trgm_ops')),
  ],
);

export const familyLinks = pgTable(
  'family_links',
  {
    id: primaryId(),
    pilgrimId: userRef().notNull(),
    memberId: userRef(),
    target: text().notNull(),
    canBook: boolean().notNull(),
    state: text({ enum: linkStates }).notNull().default('invited'),
    expiresAt: moment().notNull(),
  },
  (t) => [
    index('family_links_by_pilgrim').on(t.pilgrimId),
    index('family_links_by_member').on(t.memberId),
    uniqueIndex('one_open_invitation')
      .on(t.target, t.pilgrimId)
      .where(sql`state = 'invited'`),
    uniqueIndex('one_live_link')
      .on(t.pilgrimId, t.memberId)
      .where(sql`state = 'accepted'`),
  ],
);

export const familyLinkRelations = relations(familyLinks, ({ one }) => ({
  pilgrim: one(users, { fields: [familyLinks.pilgrimId], references: [users.id] }),
  member: one(users, { fields: [familyLinks.memberId], references: [users.id] }),
}));
