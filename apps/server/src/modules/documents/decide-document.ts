import { eq } from 'drizzle-orm';
import { Refusal } from '@sesafar/contract';
import { documents, onlyRow } from '@sesafar/database';
import { documentShortfall, lastValidDay, type DocumentState } from '@sesafar/rules';
import type { Transaction } from '../../transaction';
import { notify } from '../notifications/notify';
import { documentsPage, lockDocument, markDocumentsStale, type LockedDocument } from './documents';
import { readTravelDates } from './travel-dates';

export interface Decision {
  /** The version that the admin saw. */
  id: string;
  /** `uploaded` reopens it. */
  state: DocumentState;
  rejectReason: string | null;
  expiryDate?: string;
  seenState?: string;
}

/** A genuine document may still not last for the trip, and then "verified" alone would mislead. */
async function tellOwner(tx: Transaction, { document, traveller }: LockedDocument): Promise<void> {
  const { state, type, label, rejectReason } = document;
  const shortfall =
    state === 'verified' ? documentShortfall(document, await readTravelDates(tx, traveller, type)) : undefined;
  const decided = { type, label, name: traveller.name, reason: rejectReason ?? '' };
  notify(tx, {
    userIds: [document.userId],
    target: documentsPage(traveller),
    urgent: state === 'rejected' || shortfall !== undefined,
    text: (words) =>
      shortfall
        ? words.documents[shortfall.reason](decided, lastValidDay(document) ?? '', shortfall.validUntil)
        : words.documents[state](decided),
  });
}

export async function decideDocument(
  tx: Transaction,
  { seenState, ...decision }: Decision,
): Promise<LockedDocument & { changed: boolean }> {
  const locked = await lockDocument(tx, decision.id);
  if (!locked) throw new Refusal('document_replaced');
  const { document: before, traveller } = locked;
  const { state, rejectReason, expiryDate = before.expiryDate } = decision;
  if (state === before.state) {
    if (rejectReason !== before.rejectReason) throw new Refusal('already_decided');
    if (expiryDate === before.expiryDate) return { ...locked, changed: false };
  }
  if (seenState && seenState !== before.state) throw new Refusal('already_decided');

  const document = onlyRow(await tx.update(documents).set(decision).where(eq(documents.id, before.id)).returning());
  await tellOwner(tx, { document, traveller });
  markDocumentsStale(tx, document.userId);
  return { document, traveller, changed: true };
}
