/** The pillars of umrah, in the order in which they must be done. */
export const pillars = ['ihram', 'tawaf', 'sai', 'tahallul'] as const;

export const countedRites = ['tawaf', 'sai'] as const;
export type CountedRite = (typeof countedRites)[number];

/** Rounds of tawaf, and legs of sa'i. */
export const LAPS = 7;

/** Each way is one leg, so the seventh ends at Marwah. */
export function saiLeg(number: number): { from: 'safa' | 'marwah'; to: 'safa' | 'marwah' } {
  return number % 2 === 1 ? { from: 'safa', to: 'marwah' } : { from: 'marwah', to: 'safa' };
}

/** The step after the furthest one finished, unless a pillar was skipped on the way: no umrah is complete without it. */
export function dueStep<Step extends { id: string; isPillar?: boolean }>(
  steps: Step[],
  finished: string[],
): Step | undefined {
  const furthest = steps.map(({ id }) => finished.includes(id)).lastIndexOf(true);
  return steps.find(({ id, isPillar }, index) => !finished.includes(id) && (isPillar || index > furthest));
}
