import { type DetailsByCode, isRefusal, type Refusal } from '@sesafar/contract';
import { ConnectionError } from './connection-error';
import { formatDate } from './dates';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'errors');

function describeWait({ retryAfterSeconds, reason }: DetailsByCode['rate_limited']): string {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait =
    minutes > 60 ? t('retryInHours', { hours: Math.ceil(minutes / 60) }) : t('retryInMinutes', { count: minutes });
  return `${t(`tooOften.${reason ?? 'tries'}`)} ${wait}`;
}

/** For the refusals whose details say more than their code does. */
const inDetail: { [Code in keyof DetailsByCode]?: (details: DetailsByCode[Code]) => string | false | undefined } = {
  rate_limited: describeWait,
  account_suspended: ({ support }) => t('suspendedWriteTo', { contact: support.email }),
  phone_unsupported: ({ reason }) => t(`noSms.${reason}`),
  too_many_holds: ({ of, limit }) => of === 'seats' && t('tooManySeatsHeld', { limit }),
  limit_reached: ({ of }) => of === 'bytes' && t('storageFull'),
  file_type: ({ reason, found }) => (reason ? t(`badFile.${reason}`) : found && t('otherFileType', { found })),
  file_too_large: ({ maxMegapixels }) => t('tooManyPixels', { megapixels: maxMegapixels }),
  passport_taken: ({ travellerName: name }) => t('passportTaken', { name }),
  document_in_use: ({ title, validUntil }) =>
    validUntil ? t('passportNeeded', { title, date: formatDate(validUntil) }) : t('documentNeeded', { title }),
};

function describeRefusal({ code, details }: Refusal): string {
  return (details && inDetail[code as keyof DetailsByCode]?.(details as never)) || t(`refusal.${code}`);
}

/** What to tell the user about anything that was thrown. */
export function describeError(error: unknown): string {
  if (isRefusal(error)) return describeRefusal(error);
  return t(error instanceof ConnectionError ? error.reason : 'unknown');
}
