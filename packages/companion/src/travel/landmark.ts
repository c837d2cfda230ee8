import type { Position } from '@sesafar/rules';
import type { Bilingual } from '../words';

export const landmarkKinds = ['holy', 'ziarah', 'miqat', 'hospital', 'museum', 'transport'] as const;

export interface Landmark {
  kind: (typeof landmarkKinds)[number];
  /** Left out until a source for it is found. */
  position?: Position;
  name: Bilingual;
  about: Bilingual;
}

export type Landmarks = [centre: Required<Landmark>, ...others: Landmark[]];
