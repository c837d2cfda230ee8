import fahkwangBold from '@expo-google-fonts/fahkwang/Fahkwang_700Bold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from '@sesafar/design-tokens';
import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { paperTheme } from './paper-theme';
import { ToastHost } from './toast';
import { useReducedMotion } from './use-reduced-motion';

const stillTheme = { ...paperTheme, animation: { scale: 0 } };

const settings = {
  icon: ({ name }: { name: IconName }) => <Icon name={name} />,
  rippleEffectEnabled: false,
};

export function KitProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [loaded, failure] = useFonts({ [fonts.title]: fahkwangBold, ...Ionicons.font });
  const still = useReducedMotion();
  // Without its fonts the app is plainer, but it still works.
  if (!loaded && !failure) return null;
  return (
    <PaperProvider theme={paperTheme} settings={settings}>
      {/* PaperProvider turns animation on in any theme that it is given. */}
      <ThemeProvider theme={still ? stillTheme : paperTheme}>
        {children}
        <ToastHost />
      </ThemeProvider>
    </PaperProvider>
  );
}
