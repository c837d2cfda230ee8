import type { Handlers } from '../../http/handler';
import { countAudience, listBroadcasts, sendBroadcast } from './broadcasts';

export const broadcastsHandlers = { sendBroadcast, listBroadcasts, countAudience } satisfies Partial<Handlers>;
