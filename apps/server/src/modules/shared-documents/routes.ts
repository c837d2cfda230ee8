import type { Handlers } from '../../http/handler';
import { getSharedDocument, listCopyOpenings, listSentCopies, listSharedDocuments } from './read-copies';
import { shareDocuments, takeBackDocument } from './send-copies';

export const sharedDocumentsHandlers = {
  shareDocuments,
  listSharedDocuments,
  getSharedDocument,
  takeBackDocument,
  listSentCopies,
  listCopyOpenings,
} satisfies Partial<Handlers>;
