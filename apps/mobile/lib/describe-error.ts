import { isRefusal } from '@sesafar/contract';
import { ConnectionError } from './connection-error';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'errors');

/** What to tell the user about anything that was thrown. */
export function describeError(error: unknown): string {
  if (isRefusal(error)) return t(`refusal.${error.code}`);
  return t(error instanceof ConnectionError ? error.reason : 'unknown');
}
