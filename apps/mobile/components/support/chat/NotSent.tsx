import type { RefusalCode } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconText, Row } from '@/components/ui';
import { dropQueued, setRefused } from '@/stores/chat-outbox';

export function NotSent({ clientId, refused }: { clientId: string; refused: RefusalCode }): ReactElement {
  const { t } = useTranslation(['chat', 'errors', 'kit']);
  return (
    <>
      <IconText role="alert" icon="alert-circle" variant="caption" tone="wrong">
        {t('notSent', { reason: t(`errors:refusal.${refused}`) })}
      </IconText>
      <Row gap="lg">
        <Button variant="link" label={t('delete')} onPress={() => dropQueued(clientId)} />
        <Button variant="link" label={t('kit:retry')} onPress={() => setRefused(clientId, undefined)} />
      </Row>
    </>
  );
}
