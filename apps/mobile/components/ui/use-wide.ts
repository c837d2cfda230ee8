import { widths } from '@sesafar/design-tokens';
import { useWindowDimensions } from 'react-native';

export function useWide(): boolean {
  return useWindowDimensions().width >= widths.wideFrom;
}
