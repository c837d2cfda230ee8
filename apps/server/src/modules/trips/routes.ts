import type { Handlers } from '../../http/handler';
import { documentChanges } from '../orders/guard-documents';

export const tripsHandlers = { reopenDocument: documentChanges.reopenDocument } satisfies Partial<Handlers>;
