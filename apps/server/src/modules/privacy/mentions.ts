import { sql, type SQL } from 'drizzle-orm';
import type { Subject } from './holding';

/** Everyone who was ever linked to the subject, invited by them, or sold to them. */
const acquaintances = ({ id, targets }: Subject): SQL => sql`
  select pilgrim_id from family_links where member_id = ${id} or target in ${targets}
  union select member_id from family_links where pilgrim_id = ${id}
  union select users.id from family_links join users on target in (email, phone) where pilgrim_id = ${id}
  union select partners.user_id from orders join partners on partners.id = partner_id where orders.user_id = ${id}`;

/** Other people's notifications about the subject's orders and invitations. */
export const noticesNaming = (subject: Subject): SQL => sql`
  user_id in (${acquaintances(subject)}) and (
    target in (select '/orders/' || id from orders where user_id = ${subject.id})
    or target = '/family' and starts_with(body, ${`${subject.name} `}))`;

/** The saved answers to other people's invitations of the subject, and to their bookings for them. */
export const answersNaming = (subject: Subject): SQL => sql`
  user_id in (${acquaintances(subject)})
  and (result ->> 'target' in ${subject.targets} or result ->> 'userId' = ${subject.id})`;
