import { z } from 'zod';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import { byId, id, pageOf, pageQuery } from '../fields';
import { download, type RouteTable } from '../route';
import { copyOpening, sharedDocument } from '../shared-documents';

const oneCopy = byId.extend({ documentId: id });

export const sharedDocumentsRoutes = {
  shareDocuments: {
    method: 'POST',
    path: '/orders/:id/shared-documents',
    summary: "Lets an active order's partner open these documents of the user's, whose travellers are on the order",
    access: 'user',
    changes: ['sharedDocuments'],
    input: byId.extend({ documentIds: z.array(id).min(1).max(MAX_PAGE_SIZE) }),
    output: pageOf(sharedDocument),
  },
  listSharedDocuments: {
    method: 'GET',
    path: '/orders/:id/shared-documents',
    summary: 'The copies that the partner or an admin can open on an order. Anyone else gets those that they sent',
    access: 'user',
    reads: ['sharedDocuments', 'documents', 'orders'],
    confidential: true,
    input: byId,
    output: pageOf(sharedDocument),
  },
  getSharedDocument: {
    method: 'GET',
    path: '/orders/:id/shared-documents/:documentId',
    summary: "A copy's file. Its owner sees each time that anyone else opens it",
    access: 'user',
    input: oneCopy,
    output: download,
  },
  takeBackDocument: {
    method: 'DELETE',
    path: '/orders/:id/shared-documents/:documentId',
    summary: 'Takes a copy back, as its owner',
    access: 'user',
    changes: ['sharedDocuments'],
    input: oneCopy,
  },
  listSentCopies: {
    method: 'GET',
    path: '/shared-documents',
    summary: "The user's documents that some partner can open now",
    access: 'user',
    reads: ['sharedDocuments', 'documents', 'orders'],
    input: pageQuery,
    output: pageOf(sharedDocument),
  },
  listCopyOpenings: {
    method: 'GET',
    path: '/shared-documents/:id/openings',
    summary: 'Who opened a copy and when, newest first, for its owner',
    access: 'user',
    reads: ['sharedDocuments'],
    input: pageQuery.extend({ id }),
    output: pageOf(copyOpening),
  },
} as const satisfies RouteTable;
