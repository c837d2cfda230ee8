import { space, widths } from '@sesafar/design-tokens';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useEnlargement } from './use-text-scale';
import { useWidthBesideRail } from './use-wide';

interface Columns {
  columns: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** How many columns fit in the view that takes `onLayout`. Enlarged text gets fewer. */
export function useColumns(minItemWidth: number, gap: number, inset = 0): Columns {
  const pageWidth = useWidthBesideRail();
  const enlargement = useEnlargement();
  const [measured, setMeasured] = useState<number>();
  const width = Math.min(measured ?? pageWidth - 2 * space.lg + inset, widths.content) - inset;
  return {
    columns: Math.max(1, Math.floor((width + gap) / (minItemWidth * enlargement + gap))),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is covered by another measures nothing, and must keep its arrangement.
      if (layout.width > 0) setMeasured(layout.width);
    },
  };
}
