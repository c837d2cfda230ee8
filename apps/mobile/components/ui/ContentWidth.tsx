import { widths } from '@sesafar/design-tokens';
import { createContext, type ReactElement, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { type BoxProps, Column } from './Layout';

const maxWidths = { form: widths.form, reading: widths.reading, wide: widths.content, full: '100%' } as const;

export type PageWidth = keyof typeof maxWidths;

export const PageWidthContext = createContext<PageWidth>('reading');

export function useContentWidth(): ViewStyle {
  return { width: '100%', maxWidth: maxWidths[useContext(PageWidthContext)], alignSelf: 'center' };
}

/** A column centred at the page's width, so that band, content and footer line up. */
export function ContentWidth({ style, ...rest }: BoxProps): ReactElement {
  return <Column {...rest} style={[useContentWidth(), style]} />;
}
