import { useServices } from '@/contexts/services';

/** 0 while a phone's keyboard is down, and always in a browser. */
export function useKeyboardHeight(): number {
  const { useHeight } = useServices().softKeyboard;
  return useHeight();
}
