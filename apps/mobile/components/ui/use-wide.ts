import { sizes, widths } from '@sesafar/design-tokens';
import { useWindowDimensions } from 'react-native';

export function useWide(): boolean {
  return useWindowDimensions().width >= widths.wideFrom;
}

/** The window's width, less the side rail on a desk. */
export function useWidthBesideRail(): number {
  const { width } = useWindowDimensions();
  return width >= widths.wideFrom ? width - sizes.rail : width;
}
