import type { OfferingValues } from '@/lib/console/partner/offering-form';
import { createAccountStore } from './account-store';

/** Stands for the id of an offering that has never been saved. */
export const NEW_OFFERING = 'new';

/** What a partner typed and has not saved, by the offering's id. */
export const useOfferingDrafts = createAccountStore<{ drafts: Partial<Record<string, OfferingValues>> }>(
  'offering-drafts',
  1,
  { drafts: {} },
);

export function keepOfferingDraft(id: string, values: OfferingValues | undefined): void {
  useOfferingDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: values } }));
}
