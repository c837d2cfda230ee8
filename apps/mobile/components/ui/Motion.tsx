import { durationsMs } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { useServices } from '@/contexts/services';
import type { MotionProps } from '@/platform/types/motion';

/** A view that fades, slides or turns, unless the device asks for less motion. */
export function Motion(props: Omit<MotionProps, 'durationMs'>): ReactElement {
  const services = useServices();
  const durationMs = (props.repeats ? durationsMs.pulse : durationsMs.enter) * useTheme().animation.scale;
  return <services.Motion {...props} durationMs={durationMs} />;
}
