import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Text } from '@/components/ui';
import type { Selection } from './use-selection';

/** What can be done with the ticked rows, as small buttons. It shows once there are some. */
export function BulkBar<Item>({
  selection: { chosen, clear },
  children,
}: {
  selection: Selection<Item>;
  children: ReactNode;
}): ReactElement | null {
  const { t } = useTranslation('table');
  if (chosen.length === 0) return null;
  return (
    <Card variant="chosen" role="toolbar" aria-label={t('withChosen')}>
      <Row wrap justify="between" gap="md">
        <Row gap="md">
          <Text variant="label" aria-live="polite">
            {t('chosen', { count: chosen.length })}
          </Text>
          <Button variant="link" label={t('clear')} onPress={clear} />
        </Row>
        <Row wrap shrink gap="md">
          {children}
        </Row>
      </Row>
    </Card>
  );
}
