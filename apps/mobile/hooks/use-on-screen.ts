import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** False while the screen is under another, or the app is in the background. */
export function useOnScreen(): boolean {
  const appInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  return useIsFocused() && appInFront;
}
