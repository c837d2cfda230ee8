import { sizes, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '@/components/ui';
import { useLegalPages } from '@/hooks/account/use-legal-pages';

export function LegalLinks(): ReactElement {
  return (
    <Row wrap gap="none" justify="center">
      {useLegalPages().map(({ title, onPress }) => (
        <Touchable key={title} onPress={onPress} style={styles.link}>
          <Text underline variant="small" tone="muted">
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: space.sm },
});
