import type { Handlers } from '../../http/handler';
import { listDocuments } from './documents';

// A change to a document can touch orders, so the orders module answers those routes.
export const documentsHandlers = { listDocuments } satisfies Partial<Handlers>;
