import { identityChanged, identityOf, sameIdentity, withBlanksFilled, type Identity } from '../identity';
import { isActive } from '../transitions';
import { addEvent, amend, withRecord, type Deciding } from './change';
import { type OrderRefusal } from './command';
import { whyNotRun } from './permission';
import { stillGoing, type OrderTraveller } from './record';

/** Who the traveller has become since booking, until the partner or an admin accepts it. */
export function unacceptedIdentity(booked: Identity & { person: Identity }): Identity | undefined {
  return identityChanged(booked, booked.person) ? identityOf(booked.person) : undefined;
}

const findTraveller = ({ order }: Deciding, id: string): OrderTraveller | undefined =>
  stillGoing(order).find(({ travellerId }) => travellerId === id);

function rebook(change: Deciding, booked: OrderTraveller, as: Identity): undefined {
  if (sameIdentity(booked, as)) return;
  amend(change, { travellers: withRecord(change.order.travellers, { ...booked, ...identityOf(as) }) });
}

export function changeTraveller(change: Deciding, travellerId: string, before: Identity): OrderRefusal | undefined {
  const booked = findTraveller(change, travellerId);
  if (!booked) return { code: 'not_found' };
  if (!isActive(change.order.status)) return undefined;
  // No partner knows of an unpaid hold, so there is nobody to ask.
  if (!change.order.paidAt) return rebook(change, booked, booked.person);
  if (!unacceptedIdentity(booked)) rebook(change, booked, withBlanksFilled(booked, booked.person));
  // Changing back is news too, to a partner who was told of the first change.
  const matters = identityChanged(booked, before) || identityChanged(booked, booked.person);
  if (matters && !sameIdentity(before, booked.person)) addEvent(change, 'change_traveller', { data: { travellerId } });
  return undefined;
}

export function acceptTraveller(change: Deciding, travellerId: string, seen: Identity): OrderRefusal | undefined {
  const refusal = whyNotRun(change.order, change.by);
  if (refusal) return refusal;
  const booked = findTraveller(change, travellerId);
  if (!booked) return { code: 'not_found' };
  if (!sameIdentity(seen, booked.person)) return { code: 'traveller_changed' };
  if (!unacceptedIdentity(booked)) return undefined;
  addEvent(change, 'accept_traveller', { data: { travellerId } });
  return rebook(change, booked, booked.person);
}
