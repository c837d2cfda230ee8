import type { LostCard, LostCardDetails } from '@sesafar/contract';
import { lostCardFields } from '@sesafar/rules';
import { createAccountStore } from './account-store';

interface LostCards {
  /** As the server last filled them in. */
  filled: LostCard[];
  /** By traveller, only what the user changed, so that the rest still follows their bookings and group. */
  edits: Record<string, Partial<LostCardDetails>>;
}

export const useLostCardStore = createAccountStore<LostCards>('lost-cards', 1, { filled: [], edits: {} });

export function editLostCard(filled: LostCard, typed: LostCardDetails): void {
  const changed = lostCardFields.filter((field) => typed[field] !== filled[field]);
  const edit = { ...Object.fromEntries(changed.map((field) => [field, typed[field]])), conditions: typed.conditions };
  useLostCardStore.setState(({ edits }) => ({ edits: { ...edits, [filled.id]: edit } }));
}
