import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { staffStates } from '@sesafar/rules';
import { moment, primaryId } from '../columns';
import { partners } from './catalog';
import { userRef } from './people';

export const partnerRef = () => uuid().references(() => partners.id);

export const partnerStaff = pgTable(
  'partner_staff',
  {
    id: primaryId(),
    partnerId: partnerRef().notNull(),
    /** Null until the invitation is accepted. */
    memberId: userRef(),
    target: text().notNull(),
    state: text({ enum: staffStates }).notNull().default('invited'),
    expiresAt: moment().notNull(),
    joinedAt: moment(),
  },
  (t) => [
    index('staff_by_partner').on(t.partnerId, t.state),
    uniqueIndex('one_employer')
      .on(t.memberId)
      .where(sql`state = 'active'`),
    uniqueIndex('one_open_staff_invitation')
      .on(t.target, t.partnerId)
      .where(sql`state = 'invited'`),
  ],
);

/** Who did what in a company's console. What is done to one order is in that order's events. */
export const companyActs = pgTable(
  'company_acts',
  {
    id: primaryId(),
    partnerId: partnerRef().notNull(),
    actorId: userRef().notNull(),
    /** The name of the route that was called. */
    action: text().notNull(),
    subjectId: uuid(),
    at: moment().notNull(),
  },
  (t) => [index('company_acts_by_partner').on(t.partnerId, t.id), index('company_acts_by_actor').on(t.actorId)],
);

/** A new name or licence number that waits for an admin. Until then the company sells under those that were checked. */
export const companyChanges = pgTable('company_changes', {
  partnerId: partnerRef().primaryKey(),
  companyName: text().notNull(),
  licenseNo: text().notNull(),
  askedAt: moment().notNull(),
});
