import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Shortcut } from '@/components/ui';

const openCard = (): void => router.push('/lost');

export function LostButton({ grow }: { grow?: boolean }): ReactElement {
  const { t } = useTranslation('lostCard');
  return <Button grow={grow} variant="dangerOutline" icon="help-buoy" label={t('title')} onPress={openCard} />;
}

export function LostShortcut(): ReactElement {
  const { t } = useTranslation('lostCard');
  return <Shortcut icon="help-buoy" title={t('title')} subtitle={t('summary')} onPress={openCard} />;
}
