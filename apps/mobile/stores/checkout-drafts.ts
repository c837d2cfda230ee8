import { type Checkout, type Input } from '@sesafar/contract';
import { createAccountStore } from './account-store';

/** People compare a few offerings before they settle on one. */
const DRAFTS_KEPT = 5;

export type CheckoutDraft = Omit<Checkout, 'expectedTotalIdr' | 'travellerIds' | 'meeting'> &
  Pick<Input<'placeOrder'>, 'meeting'> & { title: string; travellerIds?: string[] };

/** Unsent checkout forms, one for each offering, the latest first. */
export const useCheckoutDrafts = createAccountStore<{ drafts: CheckoutDraft[] }>('checkout-drafts', 1, { drafts: [] });

function otherDrafts(offeringId: string): CheckoutDraft[] {
  return useCheckoutDrafts.getState().drafts.filter((draft) => draft.offeringId !== offeringId);
}

export function findDraft(offeringId: string): CheckoutDraft | undefined {
  return useCheckoutDrafts.getState().drafts.find((draft) => draft.offeringId === offeringId);
}

export function saveDraft(draft: CheckoutDraft): void {
  useCheckoutDrafts.setState({ drafts: [draft, ...otherDrafts(draft.offeringId)].slice(0, DRAFTS_KEPT) });
}

export function discardDraft(offeringId: string): void {
  useCheckoutDrafts.setState({ drafts: otherDrafts(offeringId) });
}
