import type { SharedDocument } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { documentIcons } from '@/components/account/documents/document-icons';
import { FileViewer } from '@/components/account/files/FileViewer';
import { ListRow } from '@/components/ui';
import { formatDateTime } from '@/lib/dates';
import { whenOnline } from '@/lib/when-online';
import { titleOfCopy } from './copy-title';

/** The file is fetched at each opening and never kept, so its owner sees every one and can really take it back. */
export function ReceivedCopy({ copy }: { copy: SharedDocument }): ReactElement {
  const { t } = useTranslation('copies');
  const [open, setOpen] = useState(false);
  const { id, orderId, documentId, mediaType } = copy;
  const title = titleOfCopy(copy);
  return (
    <>
      <ListRow
        icon={documentIcons[copy.type]}
        title={title}
        subtitle={t('sentAt', { when: formatDateTime(copy.sharedAt) })}
        onPress={whenOnline(() => setOpen(true))}
      />
      {open && documentId && mediaType && (
        <FileViewer
          file={{
            id: `copy-${id}`,
            title,
            mediaType,
            temporary: true,
            download: (api) => api.getSharedDocument({ id: orderId, documentId }),
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
