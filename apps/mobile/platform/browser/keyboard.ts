import type { WatchKeys } from '../types/keyboard';

export const watchKeys: WatchKeys = (onKey) => {
  function listener({ key, target, repeat, ctrlKey, metaKey, altKey }: KeyboardEvent): void {
    const typing = target instanceof Element && target.matches('input, textarea, select');
    if (typing || repeat || ctrlKey || metaKey || altKey || document.querySelector('[aria-modal=true]')) return;
    onKey(key.toLowerCase());
  }
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
};
