import { calendarDate, passportNo, type Traveller } from '@sesafar/contract';
import type { DocumentType } from '@sesafar/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  ConfirmDialog,
  DateField,
  IconText,
  Notice,
  Sheet,
  Text,
  TextField,
  toast,
  useField,
} from '@/components/ui';
import { useAddDocument } from '@/hooks/use-documents';
import { showRefusal, useSchemaForm } from '@/hooks/use-schema-form';
import { useUpload } from '@/hooks/use-upload';
import { formatDate } from '@/lib/dates';
import type { PickedFile } from '@/platform/types/file-picker';
import { FileChooser } from './FileChooser';
import { FilePreview } from './FilePreview';

type Details = Partial<Record<'passportNo' | 'expiryDate', string>>;

const passportDetails: z.ZodType<Details, Details> = z.object({
  passportNo: passportNo.min(1),
  expiryDate: calendarDate,
});
const noDetails: z.ZodType<Details, Details> = z.object({});

interface UploadSheetProps {
  traveller: Pick<Traveller, 'id' | 'name'>;
  type: DocumentType;
  onClose: () => void;
}

/** Adds or replaces one document of one traveller. It shows for as long as it is mounted. */
export function UploadSheet({ traveller, type, onClose }: UploadSheetProps): ReactElement {
  const { t } = useTranslation('upload');
  const [file, setFile] = useState<PickedFile>();
  const [leaving, setLeaving] = useState(false);
  const form = useSchemaForm(type === 'passport' ? passportDetails : noDetails, { passportNo: '' });
  const numberField = useField(form.control, 'passportNo');
  const expiryField = useField(form.control, 'expiryDate');
  const { errors, isSubmitting } = form.formState;
  const upload = useUpload();
  const addDocument = useAddDocument();

  const submit = form.handleSubmit(async (details) => {
    if (!file) return;
    try {
      const fileKey = await upload.mutateAsync(file);
      await addDocument.mutateAsync({ ...details, type, fileKey, travellerId: traveller.id });
      toast(t('sent'));
      onClose();
    } catch (error) {
      showRefusal(form, error);
    }
  });

  function chooseAgain(): void {
    form.clearErrors('root');
    setFile(undefined);
  }

  const footer = file && (
    <>
      {errors.root && <Notice tone="wrong" body={errors.root.message} />}
      <Button icon="cloud-upload" label={t('send')} busy={isSubmitting} onPress={() => void submit()} />
    </>
  );

  return (
    <Sheet
      visible
      title={t(`title.${type}`, { name: traveller.name })}
      onClose={file ? () => setLeaving(true) : onClose}
      footer={footer}
    >
      {file ? (
        <>
          <FilePreview file={file} progress={isSubmitting ? upload.progress : undefined} onChange={chooseAgain} />
          {type === 'passport' && (
            <>
              <TextField
                label={t('passportNo')}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                {...numberField}
              />
              {/* Said back in words, because a browser may put the month before the day. */}
              <DateField
                label={t('expiryDate')}
                hint={expiryField.value && t('validUntil', { date: formatDate(expiryField.value) })}
                {...expiryField}
              />
            </>
          )}
          <IconText icon="lock-closed">{t('privacy')}</IconText>
        </>
      ) : (
        <>
          <Text variant="small" tone="muted">
            {t(`advice.${type}`)}
          </Text>
          <FileChooser onPicked={setFile} />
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
