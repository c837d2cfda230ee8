import { space } from '@sesafar/design-tokens';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A list with a bullet before each child, or with numbers that count up `from` one. */
export function Points({ from, children }: { from?: number; children: ReactNode }): ReactElement {
  return (
    <Column role="list" gap="sm">
      {Children.map(children, (point, index) => (
        <Row role="listitem" align="start">
          <Text strong aria-hidden={from === undefined} style={styles.marker}>
            {from === undefined ? '•' : `${from + index}.`}
          </Text>
          <Column grow gap="sm">
            {point}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ marker: { minWidth: space.lg, flexShrink: 0 } });
