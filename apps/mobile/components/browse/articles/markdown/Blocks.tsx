import { colors, space } from '@sesafar/design-tokens';
import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ArabicText, Card, CardList, Column, Divider, Points, Row, Text } from '@/components/ui';
import { Inlines } from './Inlines';

const isArabic = (text: string): boolean => /[\u0621-\u064a]/.test(text) && !/[a-z]/i.test(text);

function Table({ table: { header, rows } }: { table: Tokens.Table }): ReactElement {
  return (
    <CardList role="table">
      {[header, ...rows].map((cells, line) => (
        <Row key={line} role="row" align="start" paddingY="sm">
          {cells.map((cell, column) => (
            <Text
              key={column}
              grow
              role={cell.header ? 'columnheader' : 'cell'}
              variant="small"
              strong={cell.header}
              align={cell.align ?? undefined}
            >
              <Inlines tokens={cell.tokens} />
            </Text>
          ))}
        </Row>
      ))}
    </CardList>
  );
}

function Block({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'heading':
      return (
        <Text variant={token.depth > 2 ? 'price' : 'heading'} level={3} style={styles.heading}>
          <Inlines tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text': {
      const Paragraph = isArabic(token.text) ? ArabicText : Text;
      return (
        <Paragraph selectable>
          <Inlines tokens={token.tokens ?? [token]} />
        </Paragraph>
      );
    }
    case 'list':
      return (
        <Points from={token.ordered ? Number(token.start) : undefined}>
          {token.items.map((item, index) => (
            <Blocks key={index} tokens={item.tokens} />
          ))}
        </Points>
      );
    case 'blockquote':
      return (
        <Column ground="cream" padding="lg" style={styles.quote}>
          <Blocks tokens={token.tokens} />
        </Column>
      );
    case 'table':
      return <Table table={token} />;
    case 'code':
      return (
        <Card variant="pale">
          <Text variant="small">{token.text}</Text>
        </Card>
      );
    case 'hr':
      return <Divider />;
    case 'checkbox':
    case 'space':
    case 'def':
      return null;
    default:
      return <Text>{token.raw.trim()}</Text>;
  }
}

function Blocks({ tokens }: { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => <Block key={index} token={token as MarkedToken} />);
}

/** Draws markdown with the app's own parts. No HTML is ever made, so any in the source shows as the text that it is. */
export function MarkdownBlocks({ source }: { source: string }): ReactElement {
  return useMemo(
    () => (
      <Column>
        <Blocks tokens={Lexer.lex(source, { gfm: true, breaks: true })} />
      </Column>
    ),
    [source],
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.md },
  quote: { borderLeftWidth: space.xs, borderColor: colors.olive },
});
