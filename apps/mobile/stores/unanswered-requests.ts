import { create } from 'zustand';
import { createAccountStore } from './account-store';

export interface UnansweredRequest {
  /** The route's name and its input, as a JSON list. */
  request: string;
  key: string;
  sentAtMs: number;
}

/** Saved, so that a retry after the app was closed still cannot book or pay twice. */
export const useUnansweredRequests = createAccountStore<{ unanswered: UnansweredRequest[] }>('unanswered-requests', 1, {
  unanswered: [],
});

/** The keys of those whose answer may still come. */
export const useAwaitedKeys = create<{ keys: string[] }>(() => ({ keys: [] }));

export function forgetRequest(key: string): void {
  useUnansweredRequests.setState(({ unanswered }) => ({ unanswered: unanswered.filter((entry) => entry.key !== key) }));
}
