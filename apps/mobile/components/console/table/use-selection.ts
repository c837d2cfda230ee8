import { useState } from 'react';

export interface Selection<Item> {
  /** Only those of the ticked that are still among the items, so nothing out of sight is acted on. */
  chosen: Item[];
  has: (item: Item) => boolean;
  toggle: (item: Item) => void;
  all: boolean | 'mixed';
  toggleAll: () => void;
  clear: () => void;
}

export function useSelection<Item extends { id: string }>(items: readonly Item[]): Selection<Item> {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const chosen = items.filter(({ id }) => ids.has(id));
  const all = chosen.length > 0 && (chosen.length === items.length || 'mixed');
  return {
    chosen,
    all,
    has: ({ id }) => ids.has(id),
    toggle: ({ id }) =>
      setIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    toggleAll: () => setIds(new Set(all === true ? [] : items.map(({ id }) => id))),
    clear: () => setIds(new Set()),
  };
}
