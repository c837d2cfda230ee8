import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useIsBooker } from '@/hooks/use-session';

export function ScheduleButton(): ReactElement | null {
  const { t } = useTranslation('schedule');
  if (!useIsBooker()) return null;
  return <IconButton icon="calendar-outline" label={t('title')} onPress={() => router.push('/schedule')} />;
}
