import type { QueuedDocument } from '@sesafar/contract';
import { dayInRiyadh, documentShortfall, lastValidDay } from '@sesafar/rules';
import type { PrivateFile } from '@/hooks/account/use-private-files';
import { nameAccount } from '@/lib/console/admin/admin-words';
import { formatDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { serverNow } from '@/lib/server-clock';

const t = i18n.getFixedT(null, ['verification', 'catalog']);

export function holderOf({ traveller, owner }: QueuedDocument): string {
  return traveller.name || nameAccount(owner);
}

export function kindOf({ type, label }: QueuedDocument): string {
  return label ?? t(`catalog:documents.${type}`);
}

/** What is wrong with its dates, for its trip or else for today. */
export function dateWarningOf(document: QueuedDocument): string | undefined {
  const today = dayInRiyadh(new Date(serverNow()));
  const shortfall = documentShortfall({ ...document, state: 'uploaded' }, [
    document.trip ?? { startDate: today, endDate: today },
  ]);
  if (!shortfall) return undefined;
  const lastDay = lastValidDay(document);
  if (shortfall.reason === 'depends_on_vaccine') return t('warnings.vaccine');
  if (lastDay && lastDay < today) return t('warnings.expired', { date: formatDate(lastDay) });
  return t(document.trip ? 'warnings.forTrip' : 'warnings.forAnyTrip', { date: formatDate(shortfall.validUntil) });
}

export function fileOf(document: QueuedDocument): PrivateFile {
  return {
    id: document.fileKey,
    title: t('fileOf', { type: kindOf(document), name: holderOf(document) }),
    mediaType: document.mediaType,
    download: (api) => api.getFile({ key: document.fileKey }),
    temporary: true,
  };
}
