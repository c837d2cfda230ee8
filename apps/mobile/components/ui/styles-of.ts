import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each token. In a browser these become classes, which cost far less to draw than inline styles. */
export function stylesOf<Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  toStyle: (token: Token) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Token>(tokens).map(([name, token]) => [name, toStyle(token)]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<Name, Style>);
}
