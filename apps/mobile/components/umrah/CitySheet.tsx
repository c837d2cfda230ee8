import { loadTowns, type Town } from '@sesafar/companion';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Bundled, Button, CardList, ListRow, Notice, SearchField, Sheet, Text } from '@/components/ui';
import { useDeviceLocation } from '@/hooks/umrah/use-place';
import { useBundled } from '@/hooks/use-bundled';
import { countryName } from '@/lib/account/countries';
import { setPrefs } from '@/stores/local-prefs';

/** Chooses the place that Umrah Mode reckons for: a bundled town, or wherever the device is. */
export function CitySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('place');
  const [typed, setTyped] = useState('');
  const { status, busy, follow } = useDeviceLocation();
  const [notFound, setNotFound] = useState(false);
  const towns = useBundled(['towns'], loadTowns);
  const choose = (town: Town): void => {
    setPrefs({ chosenPlace: town });
    onClose();
  };

  return (
    <Sheet visible tall title={t('chooseCity')} onClose={onClose}>
      <SearchField label={t('searchCity')} value={typed} onChange={setTyped} />
      {!typed && (
        <Button
          variant="outline"
          icon="locate"
          label={t('useMyLocation')}
          busy={busy}
          onPress={() => void follow().then((found) => (found ? onClose() : setNotFound(true)))}
        />
      )}
      {!typed && notFound && !busy && (
        <Notice
          tone="waiting"
          icon="location-outline"
          body={t(status === 'unavailable' ? 'status.unavailable' : 'status.denied')}
        />
      )}
      <Bundled query={towns}>
        {({ searchTowns }) => {
          const found = searchTowns(typed);
          if (found.length === 0) return <Text tone="muted">{t('noCity')}</Text>;
          return (
            <CardList>
              {found.map((town) => (
                <ListRow
                  key={`${town.name} ${town.lat} ${town.lng}`}
                  title={town.name}
                  subtitle={town.region || countryName(town.country)}
                  onPress={() => choose(town)}
                />
              ))}
            </CardList>
          );
        }}
      </Bundled>
    </Sheet>
  );
}
