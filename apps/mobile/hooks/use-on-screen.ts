import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '@sesafar/rules';

const subscribe = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** False while the screen is under another, or the app is in the background. */
export function useOnScreen(): boolean {
  const appInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  return useIsFocused() && appInFront;
}

const NEWS_EVERY_MS = 30 * SECOND_MS;

/** The options of a query for what the operator publishes. No socket tells of that, and a tab stays mounted all day. */
export function useWatchForNews(): { subscribed: boolean; staleTime: number; refetchInterval: number } {
  return { subscribed: useIsFocused(), staleTime: 0, refetchInterval: NEWS_EVERY_MS };
}
