import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { useUser } from '@/hooks/use-session';

/** Any larger, and the greeting's one long word breaks on a small phone. */
const LARGEST_SCALE = 1.4;

export function Greeting(): ReactElement {
  const { t } = useTranslation('home');
  // In full, because the first word is often a title or "Muhammad", and not what its owner is called.
  const name = useUser()?.name;
  return (
    <Card variant="cream" padding="lg" gap="xxs">
      <Text variant="heading" maxScale={LARGEST_SCALE}>
        {name ? t('greetingByName', { name }) : t('greeting')}
      </Text>
      <Text variant="small">{t('invitation')}</Text>
    </Card>
  );
}
