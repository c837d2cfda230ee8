import { toRefusal } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, IconButton, ListRow, Notice, ProgressBar, Row, Tag } from '@/components/ui';
import { usePrivateFolder } from '@/hooks/account/use-private-files';
import { dequeue, isOvertaken } from '@/lib/account/queued-uploads';
import { describeError } from '@/lib/describe-error';
import { documentTitle } from '@/lib/document-standing';
import { changeUpload, useQueueProgress, type QueuedUpload } from '@/stores/upload-queue';
import { documentIcons } from './document-icons';

/** A document that has not reached the server: waiting, on its way, or refused. */
export function QueuedRow({ upload, onUpload }: { upload: QueuedUpload; onUpload: () => void }): ReactElement {
  const { t } = useTranslation(['documents', 'catalog']);
  const folder = usePrivateFolder();
  const { id, fraction } = useQueueProgress();
  const [discarding, setDiscarding] = useState(false);
  // On Wi-Fi that is connected but dead, a try never gets past its start.
  const underWay = id === upload.id && fraction > 0 ? 'sending' : 'queued';
  const state = upload.refusal ? 'refused' : underWay;
  const subtitles = {
    queued: t('waitsForNetwork'),
    sending: t('sending', { percent: Math.round(100 * fraction) }),
    refused: upload.file.name,
  };

  const discard = (): void => void dequeue(folder, upload);
  const sendAnyway = (): void => changeUpload(upload.id, { replaces: undefined, refusal: undefined });
  const question = (
    <Notice flat tone="waiting" body={t('overtaken.body')}>
      <Row wrap gap="md" paddingY="sm">
        <Button small label={t('overtaken.keep')} onPress={discard} />
        <Button small variant="outline" label={t('overtaken.replace')} onPress={sendAnyway} />
      </Row>
    </Notice>
  );
  const refusal = upload.refusal && (
    <Notice
      flat
      tone="wrong"
      body={describeError(toRefusal(upload.refusal))}
      action={{ label: t('chooseAgain'), onPress: onUpload }}
    />
  );
  const progress = state === 'sending' && <ProgressBar label={t('states.sending')} fraction={fraction} />;

  return (
    <>
      <ListRow
        icon={documentIcons[upload.type]}
        title={upload.details.label || t(`catalog:documents.${upload.type}`)}
        subtitle={subtitles[state]}
        trailing={<Tag label={t(`states.${state}`)} tone={upload.refusal ? 'wrong' : 'waiting'} />}
        action={
          <IconButton
            icon="trash-outline"
            size="md"
            label={t('discard.named', { title: documentTitle(upload, upload.details.label) })}
            onPress={() => setDiscarding(true)}
          />
        }
      >
        {isOvertaken(upload) ? question : (refusal ?? progress)}
      </ListRow>
      <ConfirmDialog
        danger
        visible={discarding}
        title={t('discard.title')}
        body={t('discard.body')}
        confirmLabel={t('discard.action')}
        onConfirm={discard}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
}
