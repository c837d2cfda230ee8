import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState } from '@/components/ui';

/** Stands in for the pages where the platform cannot draw a PDF inside the app. */
export function PdfHandOver({ title, onOpen }: { title: string; onOpen: () => void }): ReactElement {
  const { t } = useTranslation('files', { keyPrefix: 'pdf' });
  return (
    <Column grow justify="center">
      <EmptyState
        icon="document-text-outline"
        title={title}
        body={t('body')}
        action={{ icon: 'open-outline', label: t('open'), onPress: onOpen }}
      />
    </Column>
  );
}
