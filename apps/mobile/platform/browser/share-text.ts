import { setStringAsync } from 'expo-clipboard';
import type { ShareText } from '../types/share-text';

export const shareText: ShareText = async (words, path) => {
  const text = path ? `${words}\n${location.origin}${path}` : words;
  if (!('share' in navigator)) {
    await setStringAsync(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: unknown) => {
    // Closing the sheet is a choice, not a failure.
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  });
  return 'offered';
};
