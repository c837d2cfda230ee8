import type { AyahRef } from '@sesafar/companion';
import type { Output } from '@sesafar/contract';
import { create } from 'zustand';
import { createSavedStore } from './saved-store';

interface KeptRecitation extends Output<'getRecitation'> {
  /** The surahs that are still to be saved, in turn. */
  wanted: number[];
  /** By surah. */
  savedBytes: Partial<Record<number, number>>;
}

/** It belongs to the device, like the saved files, so that they play offline whoever is signed in. */
export const useRecitation = createSavedStore<KeptRecitation>(() => 'recitation', 1, {
  url: null,
  reciter: null,
  wanted: [],
  savedBytes: {},
});

interface Saving {
  /** The names of the saved files, once the folder has been read. */
  files?: ReadonlySet<string>;
  /** The last try got no answer, and another will follow. */
  cut: boolean;
}

export const useSaving = create<Saving>(() => ({ cut: false }));

export const repeats = ['off', 'thrice', 'ayah', 'all'] as const;

export interface Playing {
  /** Empty while nothing plays. */
  list: AyahRef[];
  index: number;
  /** Goes up whenever an ayah starts, the same one again too. */
  turn: number;
  timesHeard: number;
  status: 'playing' | 'paused' | 'failed';
  repeat: (typeof repeats)[number];
}

export const usePlaying = create<Playing>(() => ({
  list: [],
  index: 0,
  turn: 0,
  timesHeard: 0,
  status: 'playing',
  repeat: 'off',
}));
