import { withQuery } from '@/lib/with-query';

/** What a guest who will not sign in can still see of the place that they were on their way to. */
export function guestLinkOf(next: string): string | undefined {
  const [path = '', query] = next.split('?');
  if (/^\/(offerings|articles)\/(?!saved$)[\w-]+$/.test(path)) return next;
  const params = new URLSearchParams(query);
  const offeringId = params.get('offeringId');
  if (path !== '/checkout' || !offeringId) return undefined;
  return withQuery(`/offerings/${encodeURIComponent(offeringId)}`, {
    slot: params.get('slotId'),
    room: params.get('room'),
    startDate: params.get('startDate'),
    endDate: params.get('endDate'),
  });
}
