import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field } from '@/components/ui';
import type { PickedFile } from '@/platform/types/file-picker';
import { FileChooser } from './FileChooser';
import { FilePreview } from './FilePreview';

export const pickedFile = z.custom<PickedFile>(Boolean);

interface FileFieldProps {
  label: string;
  upload: { isPending: boolean; progress: number };
  value: PickedFile | undefined;
  error?: string;
  onChange: (file: PickedFile | undefined) => void;
}

/** A form's one required file. */
export function FileField({ label, upload, value, error, onChange }: FileFieldProps): ReactElement {
  const { t } = useTranslation('voucher');
  return (
    <Field hideLabel label={label} error={error && t('attach.fileNeeded')}>
      {value ? (
        <FilePreview
          file={value}
          progress={upload.isPending ? upload.progress : undefined}
          onChange={() => onChange(undefined)}
        />
      ) : (
        <FileChooser onPicked={onChange} />
      )}
    </Field>
  );
}
