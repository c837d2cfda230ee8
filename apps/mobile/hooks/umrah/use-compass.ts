import { turnBetween } from '@sesafar/companion';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '@/contexts/services';
import type { CompassReading } from '@/platform/types/compass';

/** While live, `heading` runs on past 360 and below 0, so that a needle animated to it always takes the short way. */
export type CompassState = { status: 'waiting' | 'unavailable' } | ({ status: 'live' } & CompassReading);

/** Listens only while its screen is in view. Enable it once the device's location is allowed. */
export function useCompass(enabled: boolean): CompassState {
  const { compass } = useServices();
  const [state, setState] = useState<CompassState>({ status: 'waiting' });

  useFocusEffect(
    useCallback(() => {
      if (!compass || !enabled) return;
      const watching = compass
        .watch(({ heading, disturbed }) =>
          setState((before) => {
            const from = before.status === 'live' ? before.heading : 0;
            return { status: 'live', heading: from + turnBetween(from, heading), disturbed };
          }),
        )
        .catch(() => setState({ status: 'unavailable' }));
      return () => {
        void watching.then((stop) => stop?.());
        setState({ status: 'waiting' });
      };
    }, [compass, enabled]),
  );

  return compass ? state : { status: 'unavailable' };
}
