import { later } from '../calendar';
import { DAY_MS, MAX_PAYMENT_LINKS, PAYMENT_LINK_DAYS } from '../limits';
import { addEvent, amend, endOpenAttempts, withRecord, type Deciding } from './change';
import type { OrderRefusal } from './command';
import { isLinkUsed } from './link-state';
import { whyNotAmount } from './pay';
import { isBuyer, stateOf, whyNot } from './permission';

export function sendLink(change: Deciding, id: string, amountIdr: number): OrderRefusal | undefined {
  const { order, by, now } = change;
  if (!isBuyer(by)) return { code: 'forbidden' };
  const refusal = whyNot('pay', stateOf(order), by, now) ?? whyNotAmount(order, amountIdr);
  if (refusal) return refusal;
  if (order.links.length >= MAX_PAYMENT_LINKS) return { code: 'limit_reached', details: { limit: MAX_PAYMENT_LINKS } };
  const expiresAt = later(now, PAYMENT_LINK_DAYS * DAY_MS);
  amend(change, {
    links: [...order.links, { id, orderId: order.id, amountIdr, createdAt: now, expiresAt, withdrawnAt: null }],
  });
  addEvent(change, 'send_link', { data: { linkId: id, amountIdr } });
  return undefined;
}

export function withdrawLink(change: Deciding, linkId: string): OrderRefusal | undefined {
  const { order, by, now } = change;
  if (!isBuyer(by)) return { code: 'forbidden' };
  const link = order.links.find(({ id }) => id === linkId);
  if (!link) return { code: 'not_found' };
  if (isLinkUsed(order, linkId)) return { code: 'link_ended', details: { state: 'paid' } };
  if (link.withdrawnAt) return undefined;
  amend(change, { links: withRecord(order.links, { ...link, withdrawnAt: now }) });
  endOpenAttempts(change, (attempt) => attempt.linkId === linkId);
  addEvent(change, 'withdraw_link', { data: { linkId } });
  return undefined;
}
