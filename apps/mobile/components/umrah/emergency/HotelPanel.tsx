import { colors, radii, sizes } from '@sesafar/design-tokens';
import { type DatedStay, SECOND_MS, stayLabels } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArabicText, Button, Card, Column, Divider, Icon, IconButton, Row, Text } from '@/components/ui';
import { useCompass } from '@/hooks/umrah/use-compass';
import { useWayTo } from '@/hooks/umrah/use-way-to';
import { openInMaps } from '@/lib/open-in-maps';
import { Phrase } from './LostCardFace';

/** About twenty steps. */
const LOOK_AGAIN_MS = 15 * SECOND_MS;

type Hotel = Omit<DatedStay, 'city'> & { room?: string };

function Pointer({ bearing, words }: { bearing: number; words: string }): ReactElement {
  const { t } = useTranslation('lostCard');
  const compass = useCompass(true);
  const heading = compass.status === 'live' ? compass.heading : undefined;
  return (
    <>
      <View style={[styles.arrow, { transform: [{ rotate: `${Math.round(bearing - (heading ?? 0))}deg` }] }]}>
        <Icon name="arrow-up" size="xl" tone="inverse" />
      </View>
      <Column grow gap="none">
        <Text variant="price">{words}</Text>
        <Text variant="caption" tone="muted">
          {t(heading === undefined ? 'way.northUp' : 'way.follow')}
        </Text>
      </Column>
    </>
  );
}

function Way({ hotel }: { hotel: Hotel }): ReactElement | null {
  const { t } = useTranslation('lostCard');
  const { location, position, words, bearing } = useWayTo(hotel, LOOK_AGAIN_MS);
  if (!position) return null;
  const { status, busy, locate } = location;

  function way(): ReactElement {
    if (words && bearing !== undefined) return <Pointer bearing={bearing} words={words} />;
    if (words)
      return (
        <Text grow variant="price">
          {words}
        </Text>
      );
    return (
      <Column grow gap="sm" align="start">
        <Button small icon="navigate" label={t('way.show')} busy={busy} onPress={locate} />
        {(status === 'denied' || status === 'unavailable') && (
          <Text variant="caption" tone="muted">
            {t(`way.${status}`)}
          </Text>
        )}
      </Column>
    );
  }

  return (
    <>
      <Divider />
      <Row gap="md">
        {way()}
        <IconButton variant="cream" icon="map" label={t('way.map')} onPress={() => openInMaps(position, hotel.name)} />
      </Row>
    </>
  );
}

/** One hotel, for a stranger to read and for the pilgrim to walk to. */
export function HotelPanel({ hotel }: { hotel: Hotel }): ReactElement {
  const { t } = useTranslation('lostCard');
  const { name, arabicName, address, room } = hotel;
  return (
    <Card variant="outlined" role="group" aria-label={t('tonight')}>
      <Column gap="none">
        <Phrase phrase={stayLabels.tonight} />
        <Text selectable variant="total">
          {name}
        </Text>
        {arabicName ? <ArabicText selectable>{arabicName}</ArabicText> : null}
        {room ? <Text strong>{t('room', { room })}</Text> : null}
        {address ? <Text selectable>{address}</Text> : null}
      </Column>
      <Way hotel={hotel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  arrow: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.olive,
  },
});
