import { Share } from 'react-native';
import type { ShareText } from '../types/share-text';

/** Links lead to the browser app that the server serves, so they open for people without the phone app. */
export function createShareText(apiUrl: string): ShareText {
  return async (text, path) => {
    await Share.share({ message: path ? `${text}\n${apiUrl}${path}` : text });
    return 'offered';
  };
}
