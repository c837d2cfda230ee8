import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, IconText, Notice, Sheet, Text, toast } from '@/components/ui';
import { useSendDocument } from '@/hooks/account/use-documents';
import { useOnline } from '@/hooks/use-online';
import { useGoToTab } from '@/hooks/use-open-tab';
import { useDocuments } from '@/hooks/use-party';
import { showRefusal } from '@/hooks/use-schema-form';
import { documentTitle } from '@/lib/document-standing';
import type { PickedFile } from '@/platform/types/file-picker';
import { type DocumentDetails, type DocumentPlace, useUploadQueue } from '@/stores/upload-queue';
import { DocumentFields, useDetailsForm } from './DocumentFields';
import { FileChooser } from './FileChooser';
import { FilePreview } from './FilePreview';

interface UploadSheetProps extends DocumentPlace {
  /** Which `other` document it replaces. Null adds one, and without it a rejected one is replaced. */
  otherId?: string | null;
  /** What is left of the form after the system ended the app behind the camera. */
  resumed?: { details: DocumentDetails; photo: PickedFile | null };
  onClose: () => void;
}

/** Adds or replaces one document of one traveller. It shows for as long as it is mounted. */
export function UploadSheet({
  traveller: { id, name },
  type,
  otherId,
  resumed,
  onClose,
}: UploadSheetProps): ReactElement {
  const { t } = useTranslation('upload');
  const place = { traveller: { id, name }, type };
  const online = useOnline();
  const goToTab = useGoToTab();
  const [file, setFile] = useState(resumed?.photo);
  const [leaving, setLeaving] = useState(false);
  const replaced = useDocuments()
    .data?.filter((held) => held.travellerId === id && held.type === type)
    .find((held) => type !== 'other' || (otherId === undefined ? held.state === 'rejected' : held.id === otherId));
  const rejectReason = replaced?.rejectReason;
  const form = useDetailsForm(type, resumed?.details ?? { label: replaced?.label });
  const { errors, isSubmitting } = form.formState;
  const { send, progress } = useSendDocument();

  const submit = form.handleSubmit(async (details) => {
    if (!file) return;
    try {
      toast(t(await send({ ...place, details, file, replaces: replaced?.id ?? null })));
      onClose();
    } catch (error) {
      showRefusal(form, error);
    }
  });

  function chooseAgain(): void {
    form.clearErrors('root');
    setFile(undefined);
  }

  function findVisa(): void {
    onClose();
    goToTab('/services?category=visa');
  }

  function keepWhileCovered(covered: boolean): void {
    useUploadQueue.setState({ formBehindCamera: covered ? { ...place, otherId, details: form.getValues() } : null });
  }

  const footer = file && (
    <>
      {errors.root && <Notice tone="wrong" body={errors.root.message} />}
      {!online && (
        <IconText icon="cloud-offline" tone="waiting">
          {t('offline')}
        </IconText>
      )}
      <Button
        icon="cloud-upload"
        label={t(online ? 'send' : 'queue')}
        busy={isSubmitting}
        onPress={() => void submit()}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={documentTitle(place, replaced?.label)}
      onClose={file && !isSubmitting ? () => setLeaving(true) : onClose}
      footer={footer}
    >
      {file ? (
        <>
          <FilePreview file={file} progress={isSubmitting ? progress : undefined} onChange={chooseAgain} />
          <DocumentFields type={type} form={form} />
          <IconText icon="lock-closed">{t('privacy')}</IconText>
        </>
      ) : (
        <>
          {rejectReason ? <Notice flat tone="wrong" title={t('whyRejected')} body={rejectReason} /> : null}
          {resumed && !resumed.photo && <Notice tone="waiting" icon="camera" body={t('interrupted')} />}
          <Text variant="small" tone="muted">
            {t(`advice.${type}`)}
          </Text>
          <FileChooser onPicked={setFile} onCovered={keepWhileCovered} />
          {type === 'visa' && !rejectReason && <Button variant="link" label={t('findVisa')} onPress={findVisa} />}
        </>
      )}
      <ConfirmDialog
        danger
        visible={leaving}
        title={t('discard.title')}
        body={t('discard.body')}
        confirmLabel={t('discard.action')}
        cancelLabel={t('discard.keep')}
        onConfirm={onClose}
        onClose={() => setLeaving(false)}
      />
    </Sheet>
  );
}
