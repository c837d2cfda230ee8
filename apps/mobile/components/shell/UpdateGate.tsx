import { usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAskIfStillOutdated, useOutdated } from '@/hooks/use-outdated';
import { tabHolding } from '@/lib/shell/tabs';
import { UpdateScreen } from './UpdateScreen';

const PAPERS = /^\/(documents|schedule|orders\/[^/]+\/voucher)$/;

/** What a pilgrim may need in Makkah, with too little data to update. */
const staysOpen = (pathname: string): boolean => tabHolding(pathname) === 'umrah' || PAPERS.test(pathname);

/** Covers the screens without leaving them, so that the link and whatever was typed are still there afterwards. */
export function UpdateGate({ children }: { children: ReactNode }): ReactElement {
  const [stores, pathname] = [useOutdated(), usePathname()];
  useAskIfStillOutdated();
  const covered = stores !== undefined && !staysOpen(pathname);
  return (
    <View style={styles.fill}>
      {/* Otherwise a phone would make this view only when it is covered, and move the native screens into it. */}
      <View collapsable={false} aria-hidden={covered} style={[styles.fill, covered && styles.covered]}>
        {children}
      </View>
      {covered && (
        <View style={StyleSheet.absoluteFill}>
          <UpdateScreen stores={stores} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { ...Platform.select<object>({ web: { visibility: 'hidden' } }) },
});
