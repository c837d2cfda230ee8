import { cities, MINUTE_MS } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, ChoiceChips, Page, type PageProps } from '@/components/ui';
import { useDeviceLocation } from '@/hooks/umrah/use-place';
import { useTravelGuide } from '@/hooks/umrah/use-travel-facts';
import { useOnScreen } from '@/hooks/use-on-screen';
import { useLocalPrefs } from '@/stores/local-prefs';
import { CityPlaces } from './CityPlaces';

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation(['explore', 'catalog']);
  const params = useLocalSearchParams<{ city?: string }>();
  const asked = cities.find((city) => city === params.city);
  const chosen = useLocalPrefs((prefs) => prefs.chosenPlace);
  const { here } = useDeviceLocation(useOnScreen() ? MINUTE_MS : undefined);
  const page: PageProps = { title: t('title'), back: '/umrah/tools', width: 'wide', worksOffline: true };
  const options = cities.map((value) => ({ value, label: t(`catalog:cities.${value}`) }));
  return (
    <Bundled query={useTravelGuide()} page={page}>
      {({ surroundings }) => {
        const around = surroundings(here, asked, chosen);
        return (
          <Page
            {...page}
            band={
              <ChoiceChips
                label={t('city')}
                options={options}
                value={around.city}
                onChange={(city) => router.setParams({ city })}
              />
            }
          >
            <CityPlaces key={around.city} {...around} />
          </Page>
        );
      }}
    </Bundled>
  );
}
