import type { Offering } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { bearingDegrees, compassPoint, distanceMetres, mosqueOf } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, Section, Text } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useOnline } from '@/hooks/use-online';
import { formatDistance } from '@/lib/figures';
import { openInMaps } from '@/lib/open-in-maps';
import { Locator } from './Locator';

export function HotelLocation({
  offering: { title, city, lat, lng },
}: {
  offering: Pick<Offering, 'title' | 'city' | 'lat' | 'lng'>;
}): ReactElement | null {
  const { t } = useTranslation('offering', { keyPrefix: 'location' });
  const { HotelMap } = useServices();
  const online = useOnline();
  if (lat === null || lng === null) return null;

  const hotel = { lat, lng, name: title };
  const inMadinah = city === 'madinah';
  const mosque = { ...mosqueOf(city), name: t(inMadinah ? 'mosques.madinah' : 'mosques.makkah') };
  const bearing = bearingDegrees(hotel, mosque);
  const point = compassPoint(bearing);
  const distance = formatDistance(distanceMetres(hotel, mosque));
  return (
    <Section title={t('title')}>
      <Card padding="none" gap="none">
        {HotelMap && online ? (
          <View style={styles.map}>
            <HotelMap hotel={hotel} mosque={mosque} />
          </View>
        ) : (
          <Locator bearingDegrees={bearing} distance={distance} mosqueIcon={inMadinah ? 'mosque' : 'kaaba'} />
        )}
        <Column padding="md">
          <Column gap="xxs">
            <Text variant="label">{t('distance', { distance, mosque: mosque.name })}</Text>
            <Text variant="small" tone="muted">
              {t('direction', { direction: t(`directions.${point}`) })}
            </Text>
          </Column>
          <Button variant="outline" icon="map-outline" label={t('open')} onPress={() => openInMaps(hotel, title)} />
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: sizes.map } });
