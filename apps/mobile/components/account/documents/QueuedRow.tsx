import { toRefusal } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton, ListRow, Notice, ProgressBar, Tag } from '@/components/ui';
import { usePrivateFolder } from '@/hooks/account/use-private-files';
import { dequeue } from '@/lib/account/queued-uploads';
import { describeError } from '@/lib/describe-error';
import { documentTitle } from '@/lib/document-standing';
import { type QueuedUpload, useQueueProgress } from '@/stores/upload-queue';
import { documentIcons } from './document-icons';

/** A document that has not reached the server: waiting, on its way, or refused. */
export function QueuedRow({ upload, onUpload }: { upload: QueuedUpload; onUpload: () => void }): ReactElement {
  const { t } = useTranslation(['documents', 'catalog']);
  const folder = usePrivateFolder();
  const { id, fraction } = useQueueProgress();
  const [discarding, setDiscarding] = useState(false);
  const underWay = id === upload.id ? 'sending' : 'queued';
  const state = upload.refusal ? 'refused' : underWay;
  const subtitles = {
    queued: t('waitsForNetwork'),
    sending: t('sending', { percent: Math.round(100 * fraction) }),
    refused: upload.file.name,
  };

  return (
    <>
      <ListRow
        icon={documentIcons[upload.type]}
        title={t(`catalog:documents.${upload.type}`)}
        subtitle={subtitles[state]}
        trailing={<Tag label={t(`states.${state}`)} tone={upload.refusal ? 'wrong' : 'waiting'} />}
        action={
          <IconButton
            icon="trash-outline"
            size="md"
            label={t('discard.named', { title: documentTitle(upload) })}
            onPress={() => setDiscarding(true)}
          />
        }
      >
        {upload.refusal ? (
          <Notice
            flat
            tone="wrong"
            body={describeError(toRefusal(upload.refusal))}
            action={{ label: t('chooseAgain'), onPress: onUpload }}
          />
        ) : (
          state === 'sending' && <ProgressBar label={t('states.sending')} fraction={fraction} />
        )}
      </ListRow>
      <ConfirmDialog
        danger
        visible={discarding}
        title={t('discard.title')}
        body={t('discard.body')}
        confirmLabel={t('discard.action')}
        onConfirm={() => void dequeue(folder, upload)}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
}
