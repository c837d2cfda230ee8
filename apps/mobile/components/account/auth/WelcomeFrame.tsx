import { colors, sizes, widths } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { art } from '@/assets/art';
import { AboveKeyboard, Column, Picture, useDocumentTitle, useWide } from '@/components/ui';
import { LanguageSwitch } from './LanguageSwitch';
import { LegalLinks } from './LegalLinks';

/** Leaves the form's button above the fold on a small phone. */
const PICTURE_SHARE_OF_HEIGHT = 0.29;

/** The night picture and the seal: above the form on a phone, and beside it on a desk. */
export function WelcomeFrame({ children }: { children: ReactNode }): ReactElement {
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useDocumentTitle();
  return (
    <AboveKeyboard role="main" style={styles.screen}>
      {wide && (
        <View style={styles.half}>
          <Picture source={art.kaabaNight} radius="none" />
        </View>
      )}
      <ScrollView
        style={styles.half}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[wide && styles.centred, { paddingBottom: insets.bottom }]}
      >
        {!wide && <Picture source={art.kaabaNight} radius="none" height={height * PICTURE_SHARE_OF_HEIGHT} />}
        <Column paddingX="xl" style={styles.form}>
          <View style={[styles.seal, !wide && styles.overPicture]}>
            <Picture source={art.seal} size={sizes.seal} contentFit="contain" />
          </View>
          {children}
          <Column gap="none">
            <LanguageSwitch />
            <LegalLinks />
          </Column>
        </Column>
      </ScrollView>
      <View style={[styles.statusBar, { height: insets.top }]} />
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.paper },
  half: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  form: { width: '100%', maxWidth: widths.form, alignSelf: 'center' },
  seal: { alignSelf: 'center' },
  overPicture: { marginTop: -sizes.seal / 2 },
  // Keeps the white clock readable once the paper has scrolled under it.
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.scrim },
});
