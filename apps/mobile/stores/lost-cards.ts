import type { LostCard, LostCardDetails } from '@sesafar/contract';
import { type LostCardField, lostCardFields } from '@sesafar/rules';
import { accountKey } from '@/lib/account-storage';
import { deviceStorage } from '@/lib/device-storage';
import { createAccountStore } from './account-store';
import { GUEST_ID } from './session';

type Edit = Partial<Omit<LostCardDetails, 'stays'>>;

interface LostCards {
  /** As the server last filled them in. */
  filled: LostCard[];
  /** By traveller, only what the user changed, so that the rest still follows their bookings and group. */
  edits: Record<string, Edit>;
}

const NAME = 'lost-cards';

export const useLostCardStore = createAccountStore<LostCards>(NAME, 1, { filled: [], edits: {} });

export function editLostCard(filled: LostCard, typed: LostCardDetails): void {
  const changed = lostCardFields.filter((field) => typed[field] !== filled[field]);
  const edit = { ...Object.fromEntries(changed.map((field) => [field, typed[field]])), conditions: typed.conditions };
  useLostCardStore.setState(({ edits }) => ({ edits: { ...edits, [filled.id]: edit } }));
}

/** What was typed about one leader or one hotel is not true of the next. */
function stillTrue(edit: Edit, before: LostCard, now: LostCard): Edit {
  const isNew = (field: LostCardField): boolean => before[field] !== now[field] && edit[field] !== now[field];
  const outdated: string[] = lostCardFields.filter((field) =>
    field.startsWith('leader') ? isNew('leaderName') : field.endsWith('Hotel') && now[field] && isNew(field),
  );
  return Object.fromEntries(Object.entries(edit).filter(([field]) => !outdated.includes(field)));
}

export function keepFilledCards(cards: LostCard[]): void {
  useLostCardStore.setState(({ filled, edits }) => {
    const kept = cards.map((card): [string, Edit] => {
      const before = filled.find(({ id }) => id === card.id) ?? card;
      return [card.id, stillTrue(edits[card.id] ?? {}, before, card)];
    });
    return { filled: cards, edits: { ...edits, ...Object.fromEntries(kept) } };
  });
}

/** Moves what was typed before signing in to the account, so that the next guest on this device does not find it. */
export function adoptGuestCard(userId: string): void {
  const typed = useLostCardStore.savedFor(GUEST_ID).edits[GUEST_ID];
  if (!typed) return;
  // A number typed without a name must not end up beside the name of the account's own leader.
  const leader = (typed.leaderName ?? typed.leaderPhone) === undefined ? {} : { leaderName: '', leaderPhone: '' };
  useLostCardStore.setState(({ edits }) => {
    const conditions = [...new Set([...(edits[userId]?.conditions ?? []), ...(typed.conditions ?? [])])];
    return { edits: { ...edits, [userId]: { ...edits[userId], ...leader, ...typed, conditions } } };
  });
  void deviceStorage.removeItem(accountKey(GUEST_ID, NAME));
}
