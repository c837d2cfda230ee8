import { colors, space, widths } from '@sesafar/design-tokens';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardHeight } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { App } from '@/start';
import { TestLogins } from './TestLogins';

function UnderWelcome(): ReactElement | null {
  const [pathname, user, keyboardHeight] = [usePathname(), useUser(), useKeyboardHeight()];
  if (user || pathname !== '/welcome') return null;
  return (
    <ScrollView
      style={[styles.panel, { marginBottom: keyboardHeight }]}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <TestLogins />
    </ScrollView>
  );
}

/** The app as it ships, with the panel of test logins under its Welcome screen. */
export function DevApp(): ReactElement {
  return (
    <>
      <App />
      <UnderWelcome />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '60%', backgroundColor: colors.cream },
  content: { width: '100%', maxWidth: widths.form, alignSelf: 'center', padding: space.sm, paddingBottom: space.xl },
});
