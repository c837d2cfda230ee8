import { StyleSheet } from 'react-native';
import type { Dua } from '@sesafar/companion';
import type { ReactElement } from 'react';
import { ArabicText, Card, Column, Row, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';

const MOST_WORDS_IN_A_ROW = 3;
const zooms = { roomy: 1, dense: 0.85, tight: 0.7 };

/** Only what is said while walking. Its meaning and its source are on the step's own page. */
export function LapDua({ dua: { occasion, arabic, latin }, fit }: { dua: Dua; fit: keyof typeof zooms }): ReactElement {
  const dense = fit !== 'roomy';
  const inRow = arabic.split(' ').length <= MOST_WORDS_IN_A_ROW;
  const align = inRow ? 'left' : 'center';
  const when = (
    <Text variant="caption" tone="muted" align={align}>
      {occasion[useLanguage()]}
    </Text>
  );
  const written = (
    <ArabicText align="center" zoom={zooms[fit]} style={styles.written}>
      {arabic}
    </ArabicText>
  );
  const said = (
    <Text strong variant={dense ? 'small' : 'bar'} align={align}>
      {latin}
    </Text>
  );
  return (
    <Card gap="none" padding={dense ? 'sm' : 'md'}>
      {inRow ? (
        <Row wrap justify="between" gap="none">
          <Column shrink gap="none">
            {when}
            {said}
          </Column>
          {written}
        </Row>
      ) : (
        <>
          {when}
          {written}
          {said}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ written: { paddingVertical: 0 } });
