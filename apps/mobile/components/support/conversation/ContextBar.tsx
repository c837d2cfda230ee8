import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ContentWidth, Divider, useKeyboardHeight } from '@/components/ui';

/** A white strip above a transcript. While a phone's keyboard is up, it gives its room to the messages. */
export function ContextBar({ children }: { children: ReactNode }): ReactElement {
  const typing = useKeyboardHeight() > 0;
  return (
    <Column gap="none" ground="white" style={typing && styles.away}>
      <ContentWidth paddingX="lg">{children}</ContentWidth>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({ away: { display: 'none' } });
