import { type RouteName, routes, routesReading } from '@sesafar/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useSocketEvent } from '@/hooks/use-socket';
import { invalidateRoutes } from '@/lib/query-client';

/** A console hears of every order, so a rush of them or a step for a whole departure must cost it few refreshes. */
const CONSOLE_REFRESH_MS = 1000;

const isOfAConsole = (name: RouteName): boolean => ['admin', 'partner'].includes(routes[name].access);

/** Fetches again whatever the server says has changed. */
export function useLiveAnswers(): void {
  const queryClient = useQueryClient();
  const [waiting] = useState(() => new Set<RouteName>());
  const refreshConsole = useThrottledCallback(() => {
    void invalidateRoutes(queryClient, [...waiting]);
    waiting.clear();
  }, CONSOLE_REFRESH_MS);

  function refresh(names: RouteName[]): void {
    // A newer server may name routes that this app does not have.
    const known = names.filter((name) => name in routes);
    void invalidateRoutes(
      queryClient,
      known.filter((name) => !isOfAConsole(name)),
    );
    for (const name of known.filter(isOfAConsole)) waiting.add(name);
    if (waiting.size > 0) refreshConsole();
  }

  // Events sent while the socket was down are gone.
  useSocketEvent('connect', () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false }));
  useSocketEvent('stale', (event) => refresh(event.routes));
  useSocketEvent('order:status', () => refresh(routesReading(['orders'])));
}
