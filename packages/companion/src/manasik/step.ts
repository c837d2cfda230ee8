import type { DuaName } from '../duas/duas';
import type { Bilingual } from '../words';
import type { CountedRite, pillars } from './rites';

export interface Step {
  id:
    | 'prepare'
    | 'miqat'
    | 'talbiyah'
    | 'haram'
    | 'tawaf'
    | 'maqam'
    | 'sai'
    | 'tahallul'
    | 'farewell'
    | 'nabawi'
    | 'ziarah';
  part: (typeof pillars)[number] | 'afterwards';
  /** Without this step there is no umrah. */
  isPillar?: boolean;
  title: Bilingual;
  summary: Bilingual;
  actions: Bilingual[];
  duas: DuaName[];
  women: Bilingual;
  elderly: Bilingual;
  counts?: CountedRite;
  /** The prohibitions of ihram hold during this step. */
  inIhram?: boolean;
}
