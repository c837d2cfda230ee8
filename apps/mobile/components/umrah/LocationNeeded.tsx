import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Row, Text } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useDeviceLocation } from '@/hooks/umrah/use-place';
import { CitySheet } from './CitySheet';

/** The two ways to a place: the device's location, or a city from the list. */
export function PlaceButtons({ small }: { small?: boolean }): ReactElement {
  const { t } = useTranslation('place');
  const { openSettings } = useServices().locator;
  const { status, busy, locate } = useDeviceLocation();
  const [choosing, setChoosing] = useState(false);
  const look = { small, grow: !small };
  return (
    <Row wrap gap="md" paddingY={small ? 'xs' : 'none'}>
      {status === 'denied' && openSettings ? (
        <Button {...look} icon="settings-outline" label={t('openSettings')} onPress={() => void openSettings()} />
      ) : (
        <Button
          {...look}
          icon="locate"
          label={t('useMyLocation')}
          busy={busy || status === 'searching'}
          onPress={locate}
        />
      )}
      <Button {...look} variant="outline" icon="search" label={t('chooseCity')} onPress={() => setChoosing(true)} />
      {choosing && <CitySheet onClose={() => setChoosing(false)} />}
    </Row>
  );
}

/** Stands in for whatever needs a place, and says why there is none. */
export function LocationNeeded({ title, body }: { title: string; body: string }): ReactElement {
  const { t } = useTranslation('place');
  const { status } = useDeviceLocation();
  const searching = status === 'searching';
  return (
    <Banner icon="location" title={searching ? t('status.searching') : title} body={body}>
      {!searching && status !== 'found' && (
        <Text variant="label" role="status">
          {t(`status.${status}`)}
        </Text>
      )}
      <PlaceButtons />
    </Banner>
  );
}
