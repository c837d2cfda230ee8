import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useCurrentLink } from '@/hooks/use-current-link';
import { useSavedOffering } from '@/hooks/use-saved-offerings';
import { useUser } from '@/hooks/use-session';

export function SaveButton({ offeringId, onPicture }: { offeringId: string; onPicture?: boolean }): ReactElement {
  const { t } = useTranslation('saved');
  const user = useUser();
  const next = useCurrentLink();
  const { saved, toggle } = useSavedOffering(offeringId);
  const signIn = (): void => router.push({ pathname: '/welcome', params: { next } });
  return (
    <IconButton
      variant={onPicture ? 'white' : 'plain'}
      icon={saved ? 'heart' : 'heart-outline'}
      label={t(saved ? 'unsave' : 'save')}
      onPress={user ? toggle : signIn}
    />
  );
}
