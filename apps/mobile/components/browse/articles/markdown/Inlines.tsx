import { colors, fontWeights } from '@sesafar/design-tokens';
import { Link } from 'expo-router';
import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
// The bare Text, which takes its size and colour from the paragraph around it.
import { StyleSheet, Text } from 'react-native';
import { linkKind } from '@/lib/browse/link-kind';

function Inline({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Text style={styles[token.type]}>
          <Inlines tokens={token.tokens} />
        </Text>
      );
    case 'link': {
      const kind = linkKind(token.href);
      const words = <Inlines tokens={token.tokens} />;
      if (!kind) return words;
      return (
        <Link
          href={token.href}
          {...(kind === 'outside' && { target: '_blank', rel: 'noreferrer' })}
          style={styles.link}
        >
          {words}
        </Link>
      );
    }
    case 'codespan':
      return <Text style={styles.code}>{token.text}</Text>;
    case 'br':
      return '\n';
    // A picture from another site would tell that site who reads what, so only its words show.
    case 'image':
    case 'escape':
    case 'text':
      return token.text;
    default:
      return token.raw;
  }
}

export function Inlines({ tokens }: { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => <Inline key={index} token={token as MarkedToken} />);
}

const styles = StyleSheet.create({
  strong: { fontWeight: fontWeights.bold },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline', fontWeight: fontWeights.strong },
  code: { backgroundColor: colors.cream },
});
