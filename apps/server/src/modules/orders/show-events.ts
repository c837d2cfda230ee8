import { historyKinds } from '@sesafar/contract';
import { isBuyer, type OrderRelation } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { WholeOrder } from './load-order';

type Shown = Answer<'getOrder'>;

export interface Reader {
  viewer: Viewer;
  relation: OrderRelation;
}

/** Why a buyer cancels, or asks to, may be someone's health. */
export function readsReason({ viewer, relation }: Reader, writerId: string | null): boolean {
  return relation === 'pilgrim' || relation === 'admin' || writerId === viewer.id;
}

export function seesPayer({ viewer, relation }: Reader, payerId: string | null): boolean {
  return isBuyer(relation) || relation === 'admin' || payerId === viewer.id;
}

export function actorName(
  order: WholeOrder,
  reader: Reader,
  { by, byUserId, data, clerkName }: WholeOrder['events'][number],
): string | undefined {
  if (by === 'partner' && (reader.relation === 'partner' || reader.relation === 'admin'))
    return (byUserId === reader.viewer.id ? reader.viewer.name : clerkName) || undefined;
  if (reader.relation === 'partner' || (by !== 'booker' && by !== 'payer')) return undefined;
  const payment = order.payments.find(({ id }) => id === data?.paymentId);
  if (!payment) return order.booker.name;
  return seesPayer(reader, byUserId) ? (payment.payerName ?? reader.viewer.name) : undefined;
}

export function showTimeline(order: WholeOrder, reader: Reader): Shown['timeline'] {
  return order.events.flatMap((event) => {
    const { status, at, by, byUserId, reason } = event;
    if (!status) return [];
    const note = !isBuyer(by) || readsReason(reader, byUserId) ? event.note : '';
    const discreet = reason === 'account_suspended' && reader.relation === 'family';
    return {
      status,
      at,
      by,
      byName: actorName(order, reader, event),
      note,
      reason: (!discreet && reason) || undefined,
    };
  });
}

/** `named` is the travellers whom the reader may know of. Only what a departure tells everyone is read by everyone. */
export function showHistory(order: WholeOrder, reader: Reader, named: WholeOrder['travellers']): Shown['history'] {
  return order.events.flatMap((event) => {
    const kind = historyKinds.find((each) => each === event.kind);
    if (!kind) return [];
    const { at, by, byUserId, data } = event;
    const ids = data?.travellerIds ?? [data?.travellerId];
    const names = named.filter(({ travellerId }) => ids.includes(travellerId)).map(({ name }) => name);
    const isOpen = kind === 'reschedule' || kind === 'revise_terms' || readsReason(reader, byUserId);
    return { ...data, kind, at, by, byName: actorName(order, reader, event), names, note: isOpen ? event.note : '' };
  });
}

export function showRequest(order: WholeOrder, reader: Reader): Shown['cancelRequest'] {
  const request = order.cancelRequests.at(-1);
  if (!request) return null;
  return readsReason(reader, request.askerId)
    ? { ...request, hasLetter: request.letterKey !== null }
    : { ...request, reason: '', answer: '', hasLetter: false };
}
