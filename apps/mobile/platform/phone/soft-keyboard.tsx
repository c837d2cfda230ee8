import { KeyboardAvoidingView, KeyboardProvider, useKeyboardState } from 'react-native-keyboard-controller';
import type { SoftKeyboard } from '../types/keyboard';

// On Android, React Native reports only that the keyboard opened or closed, and not that it grew for emoji or voice.
export const softKeyboard: SoftKeyboard = {
  // Preloading opens the keyboard for a moment behind the splash screen.
  Provider: ({ children }) => <KeyboardProvider preload={false}>{children}</KeyboardProvider>,
  Above: (props) => <KeyboardAvoidingView behavior="padding" {...props} />,
  useHeight: () => useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0)),
};
