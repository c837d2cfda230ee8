import { createContext, use } from 'react';
import type { Backend } from '@/lib/backend';

export const BackendContext = createContext<Backend | null>(null);

export function useBackend(): Backend {
  const backend = use(BackendContext);
  if (!backend) throw new Error('useBackend needs an AppRoot above it');
  return backend;
}
