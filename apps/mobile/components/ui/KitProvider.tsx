import fahkwangBold from '@expo-google-fonts/fahkwang/Fahkwang_700Bold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, fonts, radii } from '@sesafar/design-tokens';
import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { configureFonts, DefaultTheme, type MD3Theme, PaperProvider } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { ToastHost } from './toast';

const paperFonts = configureFonts({ config: { fontFamily: fonts.system, letterSpacing: 0 } });

const theme: MD3Theme = {
  ...DefaultTheme,
  roundness: radii.control,
  fonts: paperFonts,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.olive,
    onPrimary: colors.white,
    secondaryContainer: colors.cream,
    background: colors.paper,
    surface: colors.white,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.olive,
    outlineVariant: colors.rule,
    error: colors.wrong,
    backdrop: colors.scrim,
  },
};

const settings = {
  icon: ({ name }: { name: IconName }) => <Icon name={name} />,
  rippleEffectEnabled: false,
};

export function KitProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [loaded, failure] = useFonts({ [fonts.title]: fahkwangBold, ...Ionicons.font });
  // Without its fonts the app is plainer, but it still works.
  if (!loaded && !failure) return null;
  return (
    <PaperProvider theme={theme} settings={settings}>
      {children}
      <ToastHost />
    </PaperProvider>
  );
}
