import type { NamedPlace } from '@sesafar/companion';
import { distanceMetres } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { PlaceButtons } from '@/components/umrah/LocationNeeded';
import { useDeviceLocation } from '@/hooks/umrah/use-place';
import { formatPlace } from '@/lib/umrah/prayer-words';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';

/** About two minutes of the sun's travel. */
const ELSEWHERE_METRES = 50_000;

/** Warns a traveller who may be looking at the times of a place that they have left. */
export function PlaceNotice({ place }: { place: NamedPlace }): ReactElement | null {
  const { t } = useTranslation('place');
  const { status, here } = useDeviceLocation();
  const isChosen = useLocalPrefs((prefs) => prefs.chosenPlace !== null);
  const name = formatPlace(place);

  if (isChosen && here && distanceMetres(here, place) > ELSEWHERE_METRES) {
    const follow = { label: t('useMyLocation'), onPress: () => setPrefs({ chosenPlace: null }) };
    return <Notice tone="waiting" icon="location-outline" body={t('elsewhere', { name })} action={follow} />;
  }
  if (isChosen || status === 'found' || status === 'searching') return null;
  return (
    <Notice tone="waiting" icon="location-outline" title={t('lastKnown', { name })} body={t(`status.${status}`)}>
      <PlaceButtons small />
    </Notice>
  );
}
