/** Hands over each error and rejected promise that nothing else has handled. `report` never rejects. */
export type WatchErrors = (report: (kind: 'uncaught' | 'rejection', thrown: unknown) => Promise<void>) => void;
