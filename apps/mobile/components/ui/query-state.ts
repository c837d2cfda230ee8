import { createContext } from 'react';

/** What the kit reads of a TanStack query, plain or infinite. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** Lets a page find the query of the `Loaded` around it. */
export const LoadedQuery = createContext<QueryState | undefined>(undefined);
