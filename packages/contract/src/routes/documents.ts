import { z } from 'zod';
import { documentStates, documentTypes } from '@sesafar/rules';
import { documentLabel, passportNo, travelDocument } from '../documents';
import { byId, calendarDate, id, ifStated, pageOf, pageQuery, problem, text } from '../fields';
import type { RouteTable } from '../route';

/** With `seenState`, a decision that another admin made meanwhile is not overturned. */
const decision = byId.extend({ seenState: z.enum(documentStates).optional() });

export const documentsRoutes = {
  listDocuments: {
    method: 'GET',
    path: '/documents',
    summary: 'The current documents of the user and of those in their care',
    access: 'booker',
    reads: ['documents'],
    input: pageQuery.extend({ travellerId: id.optional() }),
    output: pageOf(travelDocument),
  },
  addDocument: {
    method: 'POST',
    path: '/documents',
    summary:
      'Saves a document, replacing the previous one unless its type is `other`. An outdated `replaces` (null for none) returns `edited_meanwhile`',
    access: 'booker',
    changes: ['documents', 'orders'],
    input: z
      .object({
        type: z.enum(documentTypes),
        fileKey: id,
        travellerId: id.optional(),
        replaces: id.nullish(),
        label: ifStated(documentLabel),
        expiryDate: calendarDate.nullish(),
        passportNo: passportNo.nullish(),
        issuedDate: calendarDate.nullish(),
      })
      .refine(({ type, expiryDate }) => type !== 'passport' || Boolean(expiryDate), problem('required', 'expiryDate')),
    output: travelDocument,
    creates: true,
  },
  deleteDocument: {
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Deletes a document and its file. `document_in_use` names the order that needs it',
    access: 'booker',
    changes: ['documents', 'orders'],
    input: byId,
    once: true,
  },
  verifyDocument: {
    method: 'POST',
    path: '/admin/documents/:id/verify',
    summary: 'Verifies this version of a document, correcting its expiry if need be',
    access: 'admin',
    changes: ['documents', 'orders'],
    input: decision.extend({ expiryDate: calendarDate.optional() }),
    output: travelDocument,
  },
  rejectDocument: {
    method: 'POST',
    path: '/admin/documents/:id/reject',
    summary: 'Rejects this version of a document',
    access: 'admin',
    changes: ['documents', 'orders'],
    input: decision.extend({ rejectReason: text(500) }),
    output: travelDocument,
  },
  reopenDocument: {
    method: 'POST',
    path: '/admin/documents/:id/reopen',
    summary: 'Reopens a verified or rejected document, returning it to the verification queue',
    access: 'admin',
    changes: ['documents', 'orders'],
    input: decision,
    output: travelDocument,
  },
} as const satisfies RouteTable;
