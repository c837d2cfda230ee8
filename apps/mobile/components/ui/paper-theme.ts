import { colors, radii } from '@sesafar/design-tokens';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  roundness: radii.control,
  // No family means the system's. Given any name, even "System", Android draws every weight under 700 as regular.
  fonts: configureFonts({ config: { fontFamily: undefined, letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.olive,
    onPrimary: colors.white,
    secondaryContainer: colors.cream,
    background: colors.paper,
    surface: colors.white,
    surfaceVariant: colors.rule,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    onSurfaceDisabled: colors.disabled,
    outline: colors.olive,
    outlineVariant: colors.rule,
    error: colors.wrong,
    // A sheet draws its own scrim, which also reaches behind the keyboard.
    backdrop: colors.clear,
  },
};
