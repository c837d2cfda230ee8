import type { ComponentType, ReactNode } from 'react';
import type { ViewProps } from 'react-native';

/** The keyboard on the screen. */
export interface SoftKeyboard {
  /** Stands around the whole app. */
  Provider: ComponentType<{ children: ReactNode }>;
  Above: ComponentType<ViewProps>;
  useHeight: () => number;
}

/** Reports each plain key that is pressed outside a field or a dialog, in lower case. Returns how to stop. */
export type WatchKeys = (onKey: (key: string) => void) => () => void;
