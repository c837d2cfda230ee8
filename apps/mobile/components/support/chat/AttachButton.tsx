import { Refusal } from '@sesafar/contract';
import { MAX_FILE_BYTES } from '@sesafar/rules';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileChooser } from '@/components/account/documents/FileChooser';
import { FilePreview } from '@/components/account/documents/FilePreview';
import { Button, IconButton, Notice, Sheet } from '@/components/ui';
import { usePrivateFolder } from '@/hooks/account/use-private-files';
import { describeError } from '@/lib/describe-error';
import { type Addressee, queueFile } from '@/lib/support/keep-sending';
import type { PickedFile } from '@/platform/types/file-picker';

function AttachSheet({ to, onClose }: { to: Addressee; onClose: () => void }): ReactElement {
  const { t } = useTranslation('chat');
  const [file, setFile] = useState<PickedFile>();
  const folder = usePrivateFolder();
  const queueing = useMutation({
    async mutationFn(picked: PickedFile) {
      if (picked.sizeBytes > MAX_FILE_BYTES) throw new Refusal('file_too_large');
      await queueFile(folder, to, picked);
    },
    onSuccess: onClose,
  });

  function chooseAgain(): void {
    queueing.reset();
    setFile(undefined);
  }

  return (
    <Sheet
      visible
      title={t('attach')}
      onClose={onClose}
      footer={
        file && (
          <Button icon="send" label={t('sendFile')} busy={queueing.isPending} onPress={() => queueing.mutate(file)} />
        )
      }
    >
      {file ? <FilePreview file={file} onChange={chooseAgain} /> : <FileChooser onPicked={setFile} />}
      {queueing.error && <Notice tone="wrong" body={describeError(queueing.error)} />}
    </Sheet>
  );
}

/** The composer's paper clip. A file goes to the outbox, so it needs no connection. */
export function AttachButton({ to }: { to: Addressee }): ReactElement {
  const { t } = useTranslation('chat');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="attach" label={t('attach')} onPress={() => setOpen(true)} />
      {open && <AttachSheet to={to} onClose={() => setOpen(false)} />}
    </>
  );
}
