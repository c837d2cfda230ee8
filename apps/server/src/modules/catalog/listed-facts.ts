import type { Offering } from '@sesafar/contract';

type Described = Pick<Offering, 'facts' | 'distanceMetres'>;

/** A package is as good as its worst hotel by a holy mosque, and has no figure unless each of those states one. */
export function hotelStandard({ facts, distanceMetres }: Described): Record<'stars' | 'distanceMetres', number | null> {
  const stays = facts.stays?.filter(({ city }) => city !== 'jeddah') ?? [];
  if (stays.length === 0) return { stars: facts.stars ?? null, distanceMetres };
  const worst = (fact: 'stars' | 'distanceMetres', of: typeof Math.min): number | null => {
    const stated = stays.flatMap((stay) => stay[fact] ?? []);
    return stated.length === stays.length ? of(...stated) : null;
  };
  return { stars: worst('stars', Math.min), distanceMetres: worst('distanceMetres', Math.max) };
}

export function isAccessible({ facts }: Described): boolean | undefined {
  return facts.accessible ?? facts.amenities?.includes('wheelchair_access');
}
