import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useSignedIn } from '@/hooks/account/use-signed-in';
import { useSavedOffering } from '@/hooks/browse/use-saved-offerings';

export function SaveButton({ offeringId, onPicture }: { offeringId: string; onPicture?: boolean }): ReactElement {
  const { t } = useTranslation('saved');
  const signedIn = useSignedIn();
  const { saved, toggle } = useSavedOffering(offeringId);
  return (
    <IconButton
      variant={onPicture ? 'white' : 'plain'}
      icon={saved ? 'heart' : 'heart-outline'}
      label={t(saved ? 'unsave' : 'save')}
      onPress={signedIn(toggle)}
    />
  );
}
