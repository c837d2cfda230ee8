import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/services';
import { useOnScreen } from '@/hooks/use-on-screen';

/** Runs each action on its key while the screen is in front. Tells whether this device has keys to watch. */
export function useShortcuts(actions: Record<string, () => void>): boolean {
  const { watchKeys } = useServices();
  const onScreen = useOnScreen();
  const onKey = useEffectEvent((key: string) => actions[key]?.());
  useEffect(() => (onScreen ? watchKeys?.((key) => onKey(key)) : undefined), [watchKeys, onScreen]);
  return Boolean(watchKeys);
}
