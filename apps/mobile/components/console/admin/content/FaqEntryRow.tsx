import type { FaqEntry } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton, ListRow, Row, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useLanguage } from '@/hooks/use-language';
import { describeError } from '@/lib/describe-error';
import { toastError } from '@/lib/toast-error';

export function FaqEntryRow({
  entry,
  first,
  onEdit,
}: {
  entry: FaqEntry;
  first: boolean;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation('faq');
  const language = useLanguage();
  const [asking, setAsking] = useState(false);
  const [raising, deleting] = [useApiMutation('raiseFaqEntry'), useApiMutation('deleteFaqEntry')];
  const { id } = entry;
  const question = entry.question[language];
  return (
    <>
      <ListRow
        title={question}
        subtitle={
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {entry.answer[language].replace(/\s+/g, ' ')}
          </Text>
        }
        chevron={false}
        onPress={onEdit}
        action={
          <Row gap="none">
            <IconButton
              icon="arrow-up"
              size="md"
              label={t('raise', { question })}
              disabled={first || raising.isPending}
              onPress={() => raising.mutate({ id }, { onError: toastError })}
            />
            <IconButton
              icon="trash-outline"
              size="md"
              label={t('deleteOne', { question })}
              onPress={() => setAsking(true)}
            />
          </Row>
        }
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('delete.title')}
        body={t('delete.body', { question })}
        confirmLabel={t('delete.action')}
        busy={deleting.isPending}
        error={deleting.error ? describeError(deleting.error) : undefined}
        onConfirm={() => deleting.mutate({ id }, { onSuccess: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
