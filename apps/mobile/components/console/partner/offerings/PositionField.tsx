import type { City } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type BoundField, TextField } from '@/components/ui';
import { metresFromMosque } from '@/lib/console/partner/offering-preview';
import { formatDistance } from '@/lib/figures';

/** Coordinates or a map's link, with how far that is from the city's mosque. */
export function PositionField({ city, ...position }: BoundField<string> & { city: City }): ReactElement {
  const { t } = useTranslation('ownOfferings', { keyPrefix: 'form' });
  const metres = metresFromMosque(position.value, city);
  return (
    <TextField
      {...position}
      icon="location-outline"
      label={t('position')}
      autoCapitalize="none"
      autoCorrect={false}
      hint={metres === null ? t('positionHint') : t('fromMosque', { distance: formatDistance(metres) })}
      error={position.error && metres === null ? t('positionUnreadable') : position.error}
    />
  );
}
