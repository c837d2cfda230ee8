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
    summary: "Shares documents with an active order's partner. Their travellers must be on the order",
    access: 'user',
    changes: ['sharedDocuments'],
    input: byId.extend({ documentIds: z.array(id).min(1).max(MAX_PAGE_SIZE) }),
    output: pageOf(sharedDocument),
  },
  listSharedDocuments: {
    method: 'GET',
    path: '/orders/:id/shared-documents',
    summary: "An order's shared documents. The partner and admins see all, and others see those that they shared",
    access: 'user',
    reads: ['sharedDocuments', 'documents', 'orders'],
    confidential: true,
    input: byId,
    output: pageOf(sharedDocument),
  },
  getSharedDocument: {
    method: 'GET',
    path: '/orders/:id/shared-documents/:documentId',
    summary: "A shared document's file. Each access by someone else is logged for its owner",
    access: 'user',
    input: oneCopy,
    output: download,
  },
  takeBackDocument: {
    method: 'DELETE',
    path: '/orders/:id/shared-documents/:documentId',
    summary: 'Stops sharing a document, as its owner',
    access: 'user',
    changes: ['sharedDocuments'],
    input: oneCopy,
  },
  listSentCopies: {
    method: 'GET',
    path: '/shared-documents',
    summary: "The user's documents that are currently shared with partners",
    access: 'user',
    reads: ['sharedDocuments', 'documents', 'orders'],
    input: pageQuery,
    output: pageOf(sharedDocument),
  },
  listCopyOpenings: {
    method: 'GET',
    path: '/shared-documents/:id/openings',
    summary: "A shared document's access log, newest first, for its owner",
    access: 'user',
    reads: ['sharedDocuments'],
    input: pageQuery.extend({ id }),
    output: pageOf(copyOpening),
  },
} as const satisfies RouteTable;
