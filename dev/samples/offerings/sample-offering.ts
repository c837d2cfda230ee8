import type { Input } from '@sesafar/contract';
import type { Seller } from '../partners';

/** In days from today, both included. */
export interface SampleDays {
  from: number;
  to: number;
}

export interface SampleSlot extends SampleDays {
  quota: number;
  extraIdr?: number;
  /** Of a season: the days with their own quota or price. */
  days?: (SampleDays & { quota?: number; extraIdr?: number })[];
}

export interface SampleOffering extends Omit<Input<'createOffering'>, 'photos' | 'slots'> {
  seller: Seller;
  /** Files in ../art, without their ending. The cover comes first. */
  art: string[];
  slots: SampleSlot[];
}

/** Slots that start on these days and each last `days` days. */
export function slotsOn(starts: number[], days: number, quota: number): SampleSlot[] {
  return starts.map((from) => ({ from, to: from + days - 1, quota }));
}

export function every(step: number, { from, times }: { from: number; times: number }): number[] {
  return Array.from({ length: times }, (_, index) => from + index * step);
}
