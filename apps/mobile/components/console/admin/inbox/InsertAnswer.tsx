import type { Conversation } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, IconButton } from '@/components/ui';
import { useFaq } from '@/hooks/support/use-faq';
import { useLanguage } from '@/hooks/use-language';
import { editReplyDraft } from '@/stores/reply-drafts';

/** Adds an answer from the FAQ to the draft, in the user's language. */
export function InsertAnswer({ into: { id, user } }: { into: Conversation }): ReactElement {
  const { t } = useTranslation('inbox');
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const entries = useFaq().data?.items ?? [];

  function insert(entryId: string): void {
    const answer = entries.find((entry) => entry.id === entryId)?.answer[user.language];
    editReplyDraft(id, (draft) => [draft.trim(), answer].filter(Boolean).join('\n\n'));
  }

  return (
    <>
      <IconButton icon="reader-outline" label={t('insertAnswer')} onPress={() => setOpen(true)} />
      <ChoiceSheet
        visible={open}
        label={t('insertAnswer')}
        options={entries.map((entry) => ({ value: entry.id, label: entry.question[language] }))}
        value={undefined}
        onChange={insert}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
