import { type Dua, LAPS, loadManasik, type Step } from '@sesafar/companion';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBundled } from '@/hooks/use-bundled';
import { haptics } from '@/lib/haptics';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';

export type Manasik = Awaited<ReturnType<typeof loadManasik>>;

export interface OpenStep extends Pick<Manasik, 'prohibitions'> {
  step: Step;
  /** The next step of the umrah itself. Nothing follows from tahallul, or from a visit. */
  next?: Step;
  duas: Dua[];
}

export function useManasik(): UseQueryResult<Manasik> {
  return useBundled(['manasik'], loadManasik);
}

export function useStep(id: string): UseQueryResult<OpenStep | null> {
  return useBundled(['step', id], async () => {
    const { steps, prohibitions, readDua } = await loadManasik();
    const index = steps.findIndex((step) => step.id === id);
    const [step, after] = [steps[index], steps[index + 1]];
    if (!step) return null;
    const next = after?.part === 'afterwards' ? undefined : after;
    return { step, next, prohibitions, duas: await Promise.all(step.duas.map(readDua)) };
  });
}

export function finishStep({ id }: Step): void {
  setPrefs(({ finishedSteps }) => ({ finishedSteps: [...new Set([...finishedSteps, id])] }));
}

interface LapCounter {
  /** When each was finished. */
  laps: number[];
  count: () => void;
  undo: () => void;
  reset: () => void;
}

export function useLaps({ id }: Step): LapCounter {
  const laps = useLocalPrefs((prefs) => prefs.laps[id]) ?? [];
  // The step is finished exactly when all seven are, so undoing the last opens it again.
  const save = (next: number[]): void =>
    void setPrefs((prefs) => ({
      laps: { ...prefs.laps, [id]: next },
      finishedSteps: [...prefs.finishedSteps.filter((other) => other !== id), ...(next.length === LAPS ? [id] : [])],
    }));
  return {
    laps,
    count() {
      save([...laps, Date.now()].slice(0, LAPS));
      haptics[laps.length + 1 < LAPS ? 'tick' : 'done']();
    },
    undo: () => save(laps.slice(0, -1)),
    reset: () => save([]),
  };
}
