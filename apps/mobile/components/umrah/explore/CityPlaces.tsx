import { landmarkKinds, type Surroundings } from '@sesafar/companion';
import { sizes, widths } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { art } from '@/assets/art';
import { Banner, Button, ChoiceChips, Grid, IconText, Picture, Row, Text, useLargeText } from '@/components/ui';
import { useDeviceLocation } from '@/hooks/umrah/use-place';
import { useLanguage } from '@/hooks/use-language';
import { PlaceCard } from './PlaceCard';

const cityArt = { makkah: art.kaabaDay, madinah: art.nabawiDusk, jeddah: art.flightDusk };

export function CityPlaces({ city, centre, places }: Surroundings): ReactElement {
  const { t } = useTranslation(['explore', 'catalog', 'place']);
  const language = useLanguage();
  const largeText = useLargeText();
  const { status, busy, locate } = useDeviceLocation();
  const kinds = ['all' as const, ...landmarkKinds.filter((each) => places.some((place) => place.kind === each))];
  const [kind, setKind] = useState<(typeof kinds)[number]>('all');
  return (
    <>
      <Banner
        title={t(`catalog:cities.${city}`)}
        body={centre ? t('fromCentre', { name: centre.name[language] }) : t('fromYou')}
        trailing={!largeText && <Picture source={cityArt[city]} size={sizes.thumbnail} />}
      >
        {(status === 'denied' || status === 'unavailable') && (
          <Text variant="small" role="status">
            {t(status)}
          </Text>
        )}
        {status !== 'found' && (
          <Row>
            <Button
              small
              icon="locate"
              label={t('place:useMyLocation')}
              busy={busy || status === 'searching'}
              onPress={locate}
            />
          </Row>
        )}
      </Banner>
      <ChoiceChips
        scroll
        label={t('kind')}
        options={kinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Grid minItemWidth={2 * widths.tile}>
        {places
          .filter((place) => kind === 'all' || place.kind === kind)
          .map((place) => (
            <PlaceCard key={place.name.en} place={place} city={t(`catalog:cities.${city}`)} />
          ))}
      </Grid>
      <IconText icon="information-circle" variant="caption" tone="muted">
        {t('caution')}
      </IconText>
    </>
  );
}
