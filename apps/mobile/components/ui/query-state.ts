import { createContext } from 'react';
import type { QueryState } from '@/lib/query-state';

export type { QueryState };

/** Lets a page find the query of the `Loaded` around it. */
export const LoadedQuery = createContext<QueryState | undefined>(undefined);
