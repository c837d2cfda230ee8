import type { QueuedDocument } from '@sesafar/contract';
import type { PrivateFile } from '@/hooks/account/use-private-files';
import { nameAccount } from '@/lib/console/admin/admin-words';
import { i18n } from '@/lib/i18n';

const t = i18n.getFixedT(null, ['verification', 'catalog']);

export function holderOf({ traveller, owner }: QueuedDocument): string {
  return traveller.name || nameAccount(owner);
}

export function fileOf(document: QueuedDocument): PrivateFile {
  return {
    id: document.fileKey,
    title: t('fileOf', { type: t(`catalog:documents.${document.type}`), name: holderOf(document) }),
    mediaType: document.mediaType,
    download: (api) => api.getFile({ key: document.fileKey }),
    temporary: true,
  };
}
