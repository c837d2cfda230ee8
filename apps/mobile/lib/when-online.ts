import { onlineManager } from '@tanstack/react-query';
import { ConnectionError } from './connection-error';
import { toastError } from './toast-error';

/** For a button that leads to moving money or seats. Offline it says so at once, and nothing is queued. */
export function whenOnline(act: () => void): () => void {
  return () => (onlineManager.isOnline() ? act() : toastError(new ConnectionError('offline')));
}
