import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';

const SETTLES_WITHIN_MS = 3000;

interface OpeningPlace {
  /** For the list's `onCommitLayoutEffect`. */
  hold: () => void;
  /** Call it when the reader moves the list. */
  release: () => void;
}

/**
 * Keeps a list on the row that it opened at while the rows above it are measured. FlashList does that for only
 * 100 ms, after which a busy browser would show a later ayah.
 */
export function useOpeningPlace<Item>(list: RefObject<FlashListRef<Item> | null>, index: number): OpeningPlace {
  const held = useRef<{ untilMs?: number; offset?: number }>({});
  return {
    hold() {
      const row = index > 0 && list.current?.getLayout(index);
      if (!row || !list.current || Date.now() > (held.current.untilMs ??= Date.now() + SETTLES_WITHIN_MS)) return;
      const offset = row.y + list.current.getFirstItemOffset();
      if (offset !== held.current.offset) list.current.scrollToOffset({ offset, animated: false });
      held.current.offset = offset;
    },
    release: () => void (held.current.untilMs = 0),
  };
}
