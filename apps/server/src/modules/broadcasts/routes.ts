import type { Handlers } from '../../http/handler';
import { countAudience, listBookedDepartures, listBroadcasts, sendBroadcast } from './broadcasts';

export const broadcastsHandlers = {
  sendBroadcast,
  listBroadcasts,
  countAudience,
  listBookedDepartures,
} satisfies Partial<Handlers>;
