import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { partners, type Database } from '@sesafar/database';
import type { Role } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';

/** While a company is suspended, its staff work for nobody. */
const fromWorkingStaff = sql`
  from partner_staff where partner_staff.state = 'active'
    and (select verified from partners employer where employer.id = partner_staff.partner_id)`;

/** Of a row of `users`. */
export const employerId = sql<string | null>`(select partner_id ${fromWorkingStaff} and member_id = users.id)`;

/** Staff keep the role that is stored, so there is nothing to put back when they leave. */
export function roleAtWork(user: { role: Role; employerId: string | null }): { role: Role; staff: boolean } {
  return user.employerId ? { role: 'partner', staff: true } : { role: user.role, staff: false };
}

export const staffIdsOf = (partnerId: Column | SQL): SQL<string[]> =>
  sql`array(select member_id ${fromWorkingStaff} and partner_id = ${partnerId})::text[]`;

/** The ids of a company's accounts: its owner's, then its staff's. */
export async function accountsOfCompany(db: Database, partnerId: string): Promise<string[]> {
  const { ownerId, staffIds } = found(
    await db
      .select({ ownerId: partners.userId, staffIds: staffIdsOf(sql`partners.id`) })
      .from(partners)
      .where(eq(partners.id, partnerId)),
  );
  return [ownerId, ...staffIds];
}

/** The id of the viewer's company, or 403 unless they own it. */
export function ownedCompanyOf({ partnerId, staff }: Viewer): string {
  permit(partnerId && !staff);
  return partnerId;
}

/** For an account that is about to become an owner's or an admin's, or another company's. */
export async function leaveEmployer(db: Database, userId: string): Promise<void> {
  await db.execute(sql`update partner_staff set state = 'ended' where member_id = ${userId} and state = 'active'`);
}
