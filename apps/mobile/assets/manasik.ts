import type { Step } from '@sesafar/companion';
import type { manasik } from '@/locales/en/umrah/manasik';
import { art, categoryArt } from './art';
import quba from './art/quba-day.webp';
import ihram from './manasik/ihram.svg';
import maqam from './manasik/maqam.svg';
import miqat from './manasik/miqat.svg';
import sai from './manasik/sai.svg';
import tahallul from './manasik/tahallul.svg';
import tawaf from './manasik/tawaf.svg';

/** A name that is written over a drawing in the reader's language, and where its middle lies, in percent. */
type Label = [name: keyof typeof manasik.labels, left: number, top: number];

export const stepDrawings: Record<Step['id'], { source: number; labels?: Label[] }> = {
  prepare: { source: ihram },
  miqat: {
    source: miqat,
    labels: [
      ['birAli', 58, 21],
      ['juhfah', 27, 29],
      ['dhatIrq', 77, 39],
      ['qarn', 82, 74],
      ['yalamlam', 41, 90],
    ],
  },
  talbiyah: { source: categoryArt.transport },
  haram: { source: art.kaabaDay },
  tawaf: {
    source: tawaf,
    labels: [
      ['blackStone', 44, 77],
      ['hijr', 75, 34],
      ['yemeniCorner', 25, 50],
    ],
  },
  maqam: {
    source: maqam,
    labels: [
      ['maqam', 53, 19],
      ['zamzam', 81, 52],
    ],
  },
  sai: {
    source: sai,
    labels: [
      ['safa', 10, 53],
      ['greenLights', 39, 21],
      ['marwah', 89, 53],
    ],
  },
  tahallul: { source: tahallul },
  farewell: { source: art.kaabaNight },
  nabawi: { source: art.nabawiDusk },
  ziarah: { source: quba },
};
