import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, Row } from '@/components/ui';

export function DeleteButton({ name, onDelete }: { name: string; onDelete: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('content');
  return (
    <Row>
      <ConfirmButton
        {...t('remove', { name, returnObjects: true })}
        small
        danger
        variant="dangerOutline"
        icon="trash-outline"
        onConfirm={onDelete}
      />
    </Row>
  );
}
