import type { Position } from '@sesafar/rules';
import type { Bilingual } from '../words';

export interface Landmark {
  kind: 'holy' | 'ziarah' | 'miqat' | 'museum' | 'hospital' | 'transport';
  position: Position;
  name: Bilingual;
  about: Bilingual;
}

export type Landmarks = [centre: Landmark, ...others: Landmark[]];
