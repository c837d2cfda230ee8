import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Column, ContentWidth, Divider } from '@/components/ui';

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** A white strip above a transcript. While a phone's keyboard is up, it gives its room to the messages. */
export function ContextBar({ children }: { children: ReactNode }): ReactElement {
  const typing = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return (
    <Column gap="none" ground="white" style={typing && styles.away}>
      <ContentWidth paddingX="lg">{children}</ContentWidth>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({ away: { display: 'none' } });
