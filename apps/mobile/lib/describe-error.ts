import { isRefusal, type Refusal } from '@sesafar/contract';
import { ConnectionError } from './connection-error';
import { formatDate } from './dates';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'errors');

function describeRefusal({ code, details = {} }: Refusal): string {
  if (typeof details.retryAfterSeconds === 'number') {
    const minutes = Math.ceil(details.retryAfterSeconds / 60);
    return minutes > 60
      ? t('retryInHours', { hours: Math.ceil(minutes / 60) })
      : t('retryInMinutes', { count: minutes });
  }
  if (code === 'account_suspended' && typeof details.contact === 'string')
    return t('suspendedWriteTo', { contact: details.contact });
  if (code === 'file_type' && details.reason === 'unreadable') return t('damagedPicture');
  if (code === 'file_type' && typeof details.found === 'string') return t('otherFileType', { found: details.found });
  if (code === 'file_too_large' && details.reason === 'pixels')
    return t('tooManyPixels', { megapixels: Number(details.maxMegapixels) });
  if (code === 'document_in_use' && typeof details.title === 'string') {
    const { title, validUntil } = details;
    return typeof validUntil === 'string'
      ? t('passportNeeded', { title, date: formatDate(validUntil) })
      : t('documentNeeded', { title });
  }
  return t(`refusal.${code}`);
}

/** What to tell the user about anything that was thrown. */
export function describeError(error: unknown): string {
  if (isRefusal(error)) return describeRefusal(error);
  return t(error instanceof ConnectionError ? error.reason : 'unknown');
}
