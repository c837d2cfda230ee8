import type { TripStay } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Sheet } from '@/components/ui';
import { HotelPanel } from '@/components/umrah/emergency/HotelPanel';
import { useWayTo } from '@/hooks/umrah/use-way-to';
import { dotted } from '@/lib/figures';

interface HotelRowProps {
  hotel: TripStay;
  /** Says which hotel this is, until the way to it is known. */
  caption: string;
  /** For someone who may have to walk there. */
  withWay: boolean;
}

export function HotelRow({ hotel, caption, withWay }: HotelRowProps): ReactElement {
  const { t } = useTranslation('lostCard');
  const [showing, setShowing] = useState(false);
  const { words } = useWayTo(withWay ? hotel : {});
  const { name, room, address, arabicName, lat } = hotel;
  const tellsMore = withWay && [address, arabicName, lat].some((fact) => fact !== undefined);
  return (
    <>
      <ListRow
        icon="bed"
        title={dotted(name, room && t('room', { room }))}
        subtitle={words ?? caption}
        action={
          tellsMore && (
            <IconButton
              variant="cream"
              icon="navigate"
              size="md"
              label={t('way.show')}
              onPress={() => setShowing(true)}
            />
          )
        }
      />
      <Sheet visible={showing} title={caption} onClose={() => setShowing(false)}>
        <HotelPanel hotel={hotel} />
      </Sheet>
    </>
  );
}
