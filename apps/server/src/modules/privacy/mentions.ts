import { sql, type SQL } from 'drizzle-orm';
import type { Subject } from './holding';

const companyAccounts = sql`(
  select id, user_id from partners union all select partner_id, member_id from partner_staff
) as company(partner_id, account_id)`;

/** Everyone who was ever linked to the subject, invited by them, or sold them a trip. */
const acquaintances = ({ id, targets }: Subject): SQL => sql`
  select pilgrim_id from family_links where member_id = ${id} or target in ${targets}
  union select member_id from family_links where pilgrim_id = ${id}
  union select users.id from family_links join users on target in (email, phone) where pilgrim_id = ${id}
  union select account_id from orders join ${companyAccounts} using (partner_id) where orders.user_id = ${id}
  union select account_id from order_travellers join orders on orders.id = order_id
    join ${companyAccounts} using (partner_id) where traveller_id = ${id}`;

/**
 * Other people's notifications about the subject's orders, their invitations, and their documents on someone's order.
 * That order's partner may also have been told their earlier names.
 */
export const noticesNaming = (subject: Subject): SQL => sql`
  user_id in (${acquaintances(subject)}) and (
    target in (select '/orders/' || id from orders where user_id = ${subject.id})
    or target in (select '/orders/' || order_id from order_travellers where traveller_id = ${subject.id})
      and (strpos(body, nullif(${subject.name}, '')) > 0 or user_id in (select account_id from ${companyAccounts}))
    or target = '/family' and body ^@ any(${sql.param([subject.name, ...subject.targets].map((each) => `${each} `))}))`;
