import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useServices } from '@/contexts/services';

/** Ends where the keyboard begins. It must start at the top of the window. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  const { Above } = useServices().softKeyboard;
  return <Above {...props} />;
}
