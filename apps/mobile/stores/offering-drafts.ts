import type { OfferingValues } from '@/lib/console/partner/offering-form';
import { createAccountStore } from './account-store';

/** Stands for the id of an offering that has never been saved. */
export const NEW_OFFERING = 'new';

type ById = Partial<Record<string, OfferingValues>>;

/** By the offering's id: what a partner typed and has not saved, and what the form held before that. */
export const useOfferingDrafts = createAccountStore<{ drafts: ById; seen: ById }>('offering-drafts', 1, {
  drafts: {},
  seen: {},
});

export function keepOfferingDraft(id: string, draft?: { values: OfferingValues; seen: OfferingValues }): void {
  useOfferingDrafts.setState(({ drafts, seen }) => ({
    drafts: { ...drafts, [id]: draft?.values },
    seen: { ...seen, [id]: draft?.seen },
  }));
}
