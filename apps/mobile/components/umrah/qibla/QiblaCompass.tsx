import { type NamedPlace, qiblaBearing, turnBetween } from '@sesafar/companion';
import { distanceMetres, KAABA } from '@sesafar/rules';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconText, Notice, Text } from '@/components/ui';
import { PlaceButtons } from '@/components/umrah/LocationNeeded';
import { useCompass } from '@/hooks/umrah/use-compass';
import type { DeviceLocation } from '@/hooks/umrah/use-place';
import { dotted, formatDistance } from '@/lib/figures';
import { haptics } from '@/lib/haptics';
import { formatPlace } from '@/lib/umrah/prayer-words';
import { QiblaDial } from './QiblaDial';

/** Wider to leave than to enter, so that a trembling hand does not buzz again and again. */
const FACING_DEGREES = { enter: 3, leave: 6 };

function useFacing(turn: number | undefined): boolean {
  const [facing, setFacing] = useState(false);
  const within = turn !== undefined && Math.abs(turn) <= FACING_DEGREES[facing ? 'leave' : 'enter'];
  if (within !== facing) setFacing(within);
  useEffect(() => {
    if (facing) haptics.done();
  }, [facing]);
  return facing;
}

/** The dial turns only for where the device really is. For any other place it stands still. */
export function QiblaCompass({ place, status }: { place: NamedPlace; status: DeviceLocation['status'] }): ReactElement {
  const { t } = useTranslation(['qibla', 'place']);
  const compass = useCompass(status === 'found');
  const reading = compass.status === 'live' ? compass : undefined;
  const bearing = qiblaBearing(place);
  const turn = turnBetween(reading?.heading ?? 0, bearing);
  const facing = useFacing(reading && turn);
  const side = turn < 0 ? 'left' : 'right';
  const degrees = Math.round(Math.abs(turn));

  return (
    <>
      {status !== 'found' && status !== 'searching' && (
        <Notice tone="waiting" icon="location-outline" title={t('needed.title')} body={t(`place:status.${status}`)}>
          <PlaceButtons small />
        </Notice>
      )}
      <Column gap="none" align="center">
        <Text variant="display" level={2}>{`${Math.round(bearing) % 360}°`}</Text>
        <IconText icon="location" variant="small" align="center">
          {dotted(formatPlace(place), t('distance', { distance: formatDistance(distanceMetres(place, KAABA)) }))}
        </IconText>
      </Column>
      <QiblaDial bearing={bearing} heading={reading?.heading} facing={facing} />
      {compass.status === 'live' ? (
        <>
          <Card variant={facing ? 'featured' : 'cream'} padding="lg">
            <IconText
              icon={facing ? 'checkmark-circle' : side === 'left' ? 'arrow-undo' : 'arrow-redo'}
              variant="heading"
              tone={facing ? 'inverse' : 'plain'}
              align="center"
            >
              {facing ? t('facing') : t(side, { degrees })}
            </IconText>
          </Card>
          {compass.disturbed ? (
            <Notice tone="waiting" icon="infinite" title={t('calibrate.title')} body={t('calibrate.body')} />
          ) : (
            <Text variant="small" tone="muted" align="center">
              {t('hold')}
            </Text>
          )}
        </>
      ) : (
        <Notice
          icon="compass-outline"
          title={
            status === 'searching'
              ? t('place:status.searching')
              : status === 'found'
                ? t(`still.${compass.status}`)
                : undefined
          }
          body={t(`still.${side}`, { degrees })}
        />
      )}
    </>
  );
}
