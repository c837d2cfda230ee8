import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** 0 while a phone's keyboard is down, and always in a browser. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(watchKeyboard, () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0);
}
