import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useSavePress } from '@/hooks/account/use-save-press';
import { useSavedOffering } from '@/hooks/browse/use-saved-offerings';

export function SaveButton({ offeringId, onPicture }: { offeringId: string; onPicture?: boolean }): ReactElement {
  const { t } = useTranslation('saved');

  const { saved, toggle } = useSavedOffering(offeringId);
  const press = useSavePress({ saved, toggle });
  return (
    <IconButton
      variant={onPicture ? 'white' : 'plain'}
      icon={saved ? 'heart' : 'heart-outline'}
      label={t(saved ? 'unsave' : 'save')}
      onPress={press}
    />
  );
}
