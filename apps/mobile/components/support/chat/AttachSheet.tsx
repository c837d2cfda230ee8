import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileChooser } from '@/components/account/documents/FileChooser';
import { FilePreview } from '@/components/account/documents/FilePreview';
import { Button, Notice, Sheet } from '@/components/ui';
import { useUpload } from '@/hooks/account/use-upload';
import { describeError } from '@/lib/describe-error';
import type { PickedFile } from '@/platform/types/file-picker';

interface AttachSheetProps {
  onUploaded: (attachment: { attachmentKey: string; attachmentType: string }) => void;
  onClose: () => void;
}

export function AttachSheet({ onUploaded, onClose }: AttachSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const [file, setFile] = useState<PickedFile>();
  const upload = useUpload();

  function send(picked: PickedFile): void {
    upload.mutate(picked, {
      onSuccess(attachmentKey) {
        onUploaded({ attachmentKey, attachmentType: picked.mimeType });
        onClose();
      },
    });
  }

  function chooseAgain(): void {
    upload.reset();
    setFile(undefined);
  }

  return (
    <Sheet
      visible
      title={t('attach')}
      onClose={onClose}
      footer={file && <Button icon="send" label={t('sendFile')} busy={upload.isPending} onPress={() => send(file)} />}
    >
      {file ? (
        <FilePreview file={file} progress={upload.isPending ? upload.progress : undefined} onChange={chooseAgain} />
      ) : (
        <FileChooser onPicked={setFile} />
      )}
      {upload.error && <Notice tone="wrong" body={describeError(upload.error)} />}
    </Sheet>
  );
}
