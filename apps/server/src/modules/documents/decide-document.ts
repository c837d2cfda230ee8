import { eq } from 'drizzle-orm';
import { Refusal } from '@sesafar/contract';
import { documents, onlyRow } from '@sesafar/database';
import type { Transaction } from '../../transaction';
import { notify } from '../notifications/notify';
import { lockDocument, markDocumentsStale, type LockedDocument } from './documents';

export interface Decision {
  /** The version that the admin saw. */
  id: string;
  state: 'verified' | 'rejected';
  rejectReason: string | null;
  expiryDate?: string;
  seenState?: string;
}

export async function decideDocument(
  tx: Transaction,
  { seenState, ...decision }: Decision,
): Promise<LockedDocument & { changed: boolean }> {
  const locked = await lockDocument(tx, decision.id);
  if (!locked) throw new Refusal('document_replaced');
  const { document: before, traveller } = locked;
  const { state, rejectReason, expiryDate = before.expiryDate } = decision;
  if (state === before.state && expiryDate === before.expiryDate) return { ...locked, changed: false };
  if (seenState && seenState !== before.state) throw new Refusal('already_decided');

  const document = onlyRow(await tx.update(documents).set(decision).where(eq(documents.id, before.id)).returning());
  notify(tx, {
    userIds: [document.userId],
    target: `/documents?traveller=${traveller.id}`,
    urgent: state === 'rejected',
    text: (words) => words.documents[state]({ type: document.type, name: traveller.name, reason: rejectReason ?? '' }),
  });
  markDocumentsStale(tx, document.userId);
  return { document, traveller, changed: true };
}
