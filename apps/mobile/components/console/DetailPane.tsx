import { colors, strokes, widths } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Scroll, type ScrollProps, Text } from '@/components/ui';

export function PaneFooter({ hint, children }: { hint?: string; children: ReactNode }): ReactElement {
  return (
    <Row justify="end" gap="lg" ground="white" paddingX="lg" paddingY="md" style={styles.footer}>
      {hint ? (
        <Text grow variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
      <View style={styles.buttons}>{children}</View>
    </Row>
  );
}

interface DetailPaneProps extends ScrollProps {
  footer?: ReactNode;
  /** Beside the footer's buttons. */
  hint?: string;
}

/** The scrolling side of a `ConsoleSplit`, with its buttons pinned below. */
export function DetailPane({ footer, hint, ...scroll }: DetailPaneProps): ReactElement {
  return (
    <>
      <Scroll {...scroll} />
      {footer ? <PaneFooter hint={hint}>{footer}</PaneFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: strokes.outline, borderColor: colors.olive },
  buttons: { flex: 2, maxWidth: widths.form },
});
