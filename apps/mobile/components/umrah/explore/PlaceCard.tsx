import type { SightedLandmark } from '@sesafar/companion';
import { compassPoint } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, Icon, IconDisc, type IconName, Row, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatDistance } from '@/lib/figures';
import { openInMaps, searchInMaps } from '@/lib/open-in-maps';

/** Nearer than this, the error in a position outweighs the direction. */
const AT_THE_PLACE_METRES = 50;

const icons: Record<SightedLandmark['kind'], IconName> = {
  holy: 'mosque',
  ziarah: 'footsteps',
  miqat: 'flag',
  museum: 'library',
  hospital: 'medkit',
  transport: 'airplane',
};

export function PlaceCard({ place, city }: { place: SightedLandmark; city: string }): ReactElement {
  const { t } = useTranslation(['explore', 'offering']);
  const language = useLanguage();
  const { kind, position, away: { metres, bearingDegrees } = { metres: 0, bearingDegrees: 0 } } = place;
  const name = place.name[language];
  const direction = t(`offering:location.directions.${compassPoint(bearingDegrees)}`);
  return (
    <Card fill>
      <Row gap="md">
        <IconDisc icon={icons[kind]} tone={kind === 'hospital' ? 'wrong' : 'olive'} />
        <Column grow gap="none">
          <Text strong level={3}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`kinds.${kind}`)}
          </Text>
        </Column>
      </Row>
      <Text variant="small" style={styles.about}>
        {place.about[language]}
      </Text>
      <Row wrap justify="between">
        <Row gap="xs" shrink>
          {!position && (
            <Text variant="small" tone="muted">
              {t('noPin')}
            </Text>
          )}
          {metres > AT_THE_PLACE_METRES && (
            <>
              <View style={{ transform: [{ rotate: `${bearingDegrees}deg` }] }}>
                <Icon name="arrow-up-circle" />
              </View>
              <Text variant="label">{t('away', { distance: formatDistance(metres), direction })}</Text>
            </>
          )}
        </Row>
        <Button
          small
          variant="outline"
          icon={position ? 'location' : 'search'}
          label={t(position ? 'offering:location.open' : 'search')}
          accessibilityLabel={t(position ? 'open' : 'searchFor', { name })}
          onPress={() => (position ? openInMaps(position, name) : searchInMaps(`${place.name.en}, ${city}`))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ about: { flexGrow: 1 } });
