import { faqDetails, type FaqEntry } from '@sesafar/contract';
import { faqTopics } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, SelectField, TextField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';

const unwritten = { id: '', en: '' };

/** Without an entry, it adds one. */
export function FaqEntrySheet({ entry, onClose }: { entry?: FaqEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['faq', 'help']);
  const form = useSchemaForm(faqDetails, entry ?? { topic: 'booking', question: unwritten, answer: unwritten });
  const [adding, updating] = [useApiMutation('addFaqEntry'), useApiMutation('updateFaqEntry')];
  return (
    <FormSheet
      form={form}
      title={t(entry ? 'edit' : 'add')}
      submitLabel={t('save')}
      onSubmit={(details) =>
        (entry ? updating.mutateAsync({ ...details, id: entry.id }) : adding.mutateAsync(details)).then(() =>
          toast(t('saved')),
        )
      }
      onClose={onClose}
    >
      <SelectField
        label={t('help:topic')}
        options={faqTopics.map((value) => ({ value, label: t(`help:topics.${value}`) }))}
        {...useField(form.control, 'topic')}
      />
      <TextField label={t('question.id')} {...useField(form.control, 'question.id')} />
      <TextField multiline label={t('answer.id')} {...useField(form.control, 'answer.id')} />
      <TextField label={t('question.en')} {...useField(form.control, 'question.en')} />
      <TextField multiline label={t('answer.en')} {...useField(form.control, 'answer.en')} />
    </FormSheet>
  );
}
