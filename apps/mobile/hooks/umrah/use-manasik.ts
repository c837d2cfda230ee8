import { type Dua, type DuaTopic, dueStep, LAPS, loadManasik, type Step } from '@sesafar/companion';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBundled } from '@/hooks/use-bundled';
import { haptics } from '@/lib/haptics';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';

export type Manasik = Awaited<ReturnType<typeof loadManasik>>;

export interface OpenStep extends Pick<Manasik, 'prohibitions'> {
  step: Step;
  /** The steps of the umrah itself, without the visits afterwards. */
  umrah: Step[];
  /** Nothing follows from tahallul, or from a visit. */
  next?: Step;
  duas: Dua[];
}

export function useManasik(): UseQueryResult<Manasik> {
  return useBundled(['manasik'], loadManasik);
}

export function useStep(id: string): UseQueryResult<OpenStep | null> {
  return useBundled(['step', id], async () => {
    const { steps, prohibitions, readDua } = await loadManasik();
    const step = steps.find((each) => each.id === id);
    if (!step) return null;
    const umrah = steps.filter(({ part }) => part !== 'afterwards');
    const next = umrah[steps.indexOf(step) + 1];
    return { step, umrah, next, prohibitions, duas: await Promise.all(step.duas.map(readDua)) };
  });
}

export function useDuaTopic(id: string): UseQueryResult<{ topic: DuaTopic; duas: Dua[] } | null> {
  return useBundled(['duas', id], async () => {
    const { duaTopics, readDua } = await loadManasik();
    const topic = duaTopics.find((each) => each.id === id);
    return topic ? { topic, duas: await Promise.all(topic.duas.map(readDua)) } : null;
  });
}

export function markStep({ id }: Step, done: boolean): void {
  setPrefs(({ finishedSteps }) => ({
    finishedSteps: [...finishedSteps.filter((other) => other !== id), ...(done ? [id] : [])],
  }));
}

export function useUmrahComplete(umrah: Step[]): boolean {
  return useLocalPrefs((prefs) => !dueStep(umrah, prefs.finishedSteps));
}

interface LapCounter {
  /** When each was finished. */
  laps: number[];
  /** A tawaf after the umrah, which has a count of its own. */
  isVoluntary: boolean;
  count: () => void;
  undo: () => void;
  reset: () => void;
}

export function useLaps({ step, umrah }: Pick<OpenStep, 'step' | 'umrah'>): LapCounter {
  const umrahComplete = useUmrahComplete(umrah);
  const isVoluntary = umrahComplete && step.counts === 'tawaf';
  const key = isVoluntary ? 'voluntary' : step.id;
  const laps = useLocalPrefs((prefs) => prefs.laps[key]) ?? [];
  function save(next: number[]): void {
    setPrefs((prefs) => ({ laps: { ...prefs.laps, [key]: next } }));
    // The seventh finishes the step and taking it back opens it again, but no count reopens a finished umrah.
    if (!umrahComplete && (next.length === LAPS || laps.length === LAPS)) markStep(step, next.length === LAPS);
  }
  return {
    laps,
    isVoluntary,
    count() {
      save([...laps, Date.now()].slice(0, LAPS));
      haptics[laps.length + 1 < LAPS ? 'tick' : 'done']();
    },
    undo: () => save(laps.slice(0, -1)),
    reset: () => save([]),
  };
}
