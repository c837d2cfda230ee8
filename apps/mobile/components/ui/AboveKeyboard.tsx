import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';
import { useKeyboardHeight } from './use-keyboard-height';

/** Ends where the keyboard begins. It must start at the top of the window. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  // Android places a closed keyboard short of the screen's end by both system bars, which would stay as a gap.
  const enabled = useKeyboardHeight() > 0 || Platform.OS !== 'android';
  return <KeyboardAvoidingView behavior="padding" enabled={enabled} {...props} />;
}
