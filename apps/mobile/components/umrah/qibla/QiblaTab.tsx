import { isBesideKaaba } from '@sesafar/companion';
import { distanceMetres, KAABA, MINUTE_MS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { art } from '@/assets/art';
import { Banner, PageWidthContext, Picture, Scroll } from '@/components/ui';
import { LocationNeeded } from '@/components/umrah/LocationNeeded';
import { useDeviceLocation } from '@/hooks/umrah/use-place';
import { useOnScreen } from '@/hooks/use-on-screen';
import { useLocalPrefs } from '@/stores/local-prefs';
import { QiblaCompass } from './QiblaCompass';

/** Within Makkah the qibla changes from street to street, so the city's name alone gives no bearing. */
const MAKKAH_METRES = 20_000;

function Qibla(): ReactElement {
  const { t } = useTranslation('qibla');
  const { status, here } = useDeviceLocation(useOnScreen() ? MINUTE_MS / 2 : undefined);
  const city = useLocalPrefs((prefs) => prefs.chosenPlace);
  const place = here ?? (city && distanceMetres(city, KAABA) > MAKKAH_METRES ? city : null);
  if (place && !isBesideKaaba(place)) return <QiblaCompass place={place} status={status} />;
  return (
    <>
      {place ? (
        <Banner icon="kaaba" title={t('beside.title')} body={t('beside.body')} />
      ) : (
        <LocationNeeded title={t('needed.title')} body={t(city ? 'needed.inMakkah' : 'needed.body')} />
      )}
      <Picture source={art.kaabaDay} aspectRatio={3 / 2} radius="banner" />
    </>
  );
}

export function QiblaTab(): ReactElement {
  return (
    <PageWidthContext value="form">
      <Scroll>
        <Qibla />
      </Scroll>
    </PageWidthContext>
  );
}
