import type { ShownTrip } from '@/lib/shown-trip';

const MOST_FOLLOWED = 3;

const isBooked = ({ orders, entries }: ShownTrip): boolean =>
  entries.length > 0 || orders.some(({ status }) => status !== 'awaiting_payment');

/** What Home leads with: the trips under way, the user's first, and otherwise the one just ended and the next. */
export function tripsOnHome(trips: readonly ShownTrip[]): ShownTrip[] {
  const booked = trips.filter(isBooked);
  const underWay = booked.filter(({ phase }) => phase === 'during');
  const mine = underWay.find(({ travels }) => travels) ?? underWay.find(({ own }) => own);
  const followed = underWay.filter(({ own }) => !own).slice(0, MOST_FOLLOWED);
  if (mine) return [mine, ...followed];

  const nearest = followed.length > 0 || booked.some(({ own }) => own) ? booked.filter(({ own }) => own) : booked;
  const ended = nearest.filter(({ phase }) => phase === 'after').slice(-1);
  return [...followed, ...ended, ...nearest.filter(({ phase }) => phase === 'before').slice(0, 1)];
}
