import { topicsChangedBy, type AuditDetails, type RouteName } from '@sesafar/contract';
import { auditEntries } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';

/** What an act was done to, and what it did that its route's name does not say. */
export interface Deed extends AuditDetails {
  subjectId?: string;
  /** Whose account, document, order or money it was. */
  aboutId?: string;
  note?: string;
}

/**
 * Writes an admin's act in the audit trail, so that neither commits without the other. Call it once the act has changed
 * something. On a route that others may call too, their acts leave no entry.
 */
export async function recordAct(tx: Transaction, actor: Viewer, action: RouteName, deed: Deed): Promise<void> {
  if (actor.role !== 'admin') return;
  const { subjectId, aboutId, note, ...details } = deed;
  await tx.insert(auditEntries).values({ action, actorId: actor.id, subjectId, aboutId, note, details, at: tx.now });
  markStaleForAdmins(tx, 'auditTrail', ...topicsChangedBy(action));
}

/** Call it before an admin is given someone's file, so that no read goes unrecorded. */
export function recordRead({ transact }: Services, admin: Viewer, action: RouteName, deed: Deed): Promise<void> {
  return transact((tx) => recordAct(tx, admin, action, deed));
}

/** Several things that an admin wrote, as one note. */
export const noteOf = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');
