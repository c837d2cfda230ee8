/** What the kit reads of a TanStack query, plain or infinite. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}
