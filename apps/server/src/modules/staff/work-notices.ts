import { sql, type SQL } from 'drizzle-orm';

/** Of a member of staff's notifications, those that they got for their work. They name the company's customers. */
export const noticesFromWork = (memberId: string, partnerId: string): SQL => sql`(
  target ^@ '/partner/' or exists (
    select from orders
    where orders.id = substring(notifications.target from '^/orders/([0-9a-f-]{36})')::uuid and partner_id = ${partnerId}
      and orders.user_id <> ${memberId}
      and orders.user_id not in (select pilgrim_id from family_links where member_id = ${memberId} and state = 'accepted')))`;
