import type { TravelDocument } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, IconText } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { DocumentFields, useDetailsForm } from './DocumentFields';

interface CorrectionSheetProps {
  document: TravelDocument;
  title: string;
  onClose: () => void;
}

/** Changes what was typed from a document, and keeps its file. It shows for as long as it is mounted. */
export function CorrectionSheet({ document, title, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const { type, fileKey, travellerId } = document;
  const form = useDetailsForm(type, document);
  // Filing it again unchanged would only lose its verification.
  const { isDirty } = form.formState;
  const refile = useApiMutation('addDocument');
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('save')}
      onSubmit={async (details) => isDirty && refile.mutateAsync({ ...details, type, fileKey, travellerId })}
      onClose={onClose}
    >
      <DocumentFields type={type} form={form} />
      <IconText icon="shield-checkmark">{t('checkedAgain')}</IconText>
    </FormSheet>
  );
}
