import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { useUser } from '@/hooks/use-session';

export function Greeting(): ReactElement {
  const { t } = useTranslation('home');
  const name = useUser()?.name.split(' ')[0];
  return (
    <Card variant="cream" padding="lg" gap="xxs">
      <Text variant="heading">{name ? t('greetingByName', { name }) : t('greeting')}</Text>
      <Text variant="small">{t('invitation')}</Text>
    </Card>
  );
}
