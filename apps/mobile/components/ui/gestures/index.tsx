import type { ComponentType, ReactNode } from 'react';
import { useBundled } from '@/hooks/use-bundled';
import type * as Areas from './areas';

export type { ZoomControls } from './Zoomable';

/**
 * A browser fetches Reanimated and Gesture Handler on first use, and shows the content unmoved until then.
 * The areas come in one piece, because Expo puts whatever two pieces share into the first load.
 */
function onFirstUse<Props extends { children: ReactNode }>(
  pick: (areas: typeof Areas) => ComponentType<Props>,
): ComponentType<Props> {
  return function LoadedArea(props) {
    const areas = useBundled(['gestures'], () => import('./areas')).data;
    const Area = areas && pick(areas);
    return Area ? <Area {...props} /> : props.children;
  };
}

export const Pinchable = onFirstUse((areas) => areas.Pinchable);
export const Swipeable = onFirstUse((areas) => areas.Swipeable);
export const Zoomable = onFirstUse((areas) => areas.Zoomable);
