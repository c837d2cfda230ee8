import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/orders/ActionButton';
import { ConfirmDialog, Row } from '@/components/ui';

export function DeleteButton({ name, onDelete }: { name: string; onDelete: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('content', { keyPrefix: 'remove' });
  return (
    <Row>
      <ActionButton small variant="dangerOutline" icon="trash-outline" label={t('action')} done={t('done')}>
        {({ dialog, follow }) => (
          <ConfirmDialog
            {...dialog}
            danger
            title={t('title', { name })}
            body={t('body')}
            confirmLabel={t('confirm')}
            onConfirm={() => follow(onDelete())}
          />
        )}
      </ActionButton>
    </Row>
  );
}
