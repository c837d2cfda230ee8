import type { LostCard, LostCardDetails } from '@sesafar/contract';
import { lostCardFields } from '@sesafar/rules';
import { createAccountStore, stateStorage } from './account-store';

interface LostCards {
  /** As the server last filled them in. */
  filled: LostCard[];
  /** By traveller, only what the user changed, so that the rest still follows their bookings and group. */
  edits: Record<string, Partial<LostCardDetails>>;
}

const NAME = 'lost-cards';
const none: LostCards = { filled: [], edits: {} };

export const useLostCardStore = createAccountStore(NAME, 1, none);

export function editLostCard(filled: LostCard, typed: LostCardDetails): void {
  const changed = lostCardFields.filter((field) => typed[field] !== filled[field]);
  const edit = { ...Object.fromEntries(changed.map((field) => [field, typed[field]])), conditions: typed.conditions };
  useLostCardStore.setState(({ edits }) => ({ edits: { ...edits, [filled.id]: edit } }));
}

/** The one thing that is read from an account whose session has run out. */
export async function readLostCardsOf(accountId: string): Promise<LostCards> {
  const saved = await stateStorage<LostCards>(accountId)?.getItem(NAME);
  return saved?.state ?? none;
}
