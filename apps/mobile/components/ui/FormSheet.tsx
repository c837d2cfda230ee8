import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showRefusal } from '@/hooks/use-schema-form';
import { Button } from './Button';
import { ConfirmDialog } from './Dialogs';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface FormSheetProps<Values extends FieldValues, Parsed> {
  form: UseFormReturn<Values, unknown, Parsed>;
  title: string;
  submitLabel: string;
  onSubmit: (values: Parsed) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, shown while it is mounted. It closes once saved, shows why a save failed, and asks before dropping what was typed. */
export function FormSheet<Values extends FieldValues, Parsed>({
  form,
  title,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation('kit', { keyPrefix: 'discard' });
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState(false);
  const submit = form.handleSubmit((values) =>
    onSubmit(values).then(onClose, (error: unknown) => showRefusal(form, error)),
  );
  const footer = (
    <>
      {errors.root && <Notice tone="wrong" body={errors.root.message} />}
      <Button label={submitLabel} busy={isSubmitting} onPress={() => void submit()} />
    </>
  );
  return (
    <Sheet visible title={title} footer={footer} onClose={isDirty ? () => setLeaving(true) : onClose}>
      {children}
      <ConfirmDialog
        danger
        visible={leaving}
        title={t('title')}
        body={t('body')}
        confirmLabel={t('action')}
        cancelLabel={t('keep')}
        onConfirm={onClose}
        onClose={() => setLeaving(false)}
      />
    </Sheet>
  );
}
