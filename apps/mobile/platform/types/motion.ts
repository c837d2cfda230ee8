import type { ViewProps } from 'react-native';

type Pose = { opacity?: number; marginTop?: number; transform?: string };

export interface MotionProps extends ViewProps {
  /** How the view stands. It eases there whenever this changes. */
  to: Pose;
  /** Where it comes from when it first appears. */
  from?: Omit<Pose, 'marginTop'>;
  /** Goes back and forth between the two for as long as it shows. */
  repeats?: boolean;
  durationMs: number;
}
