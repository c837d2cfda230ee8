import type { Offering, Slot } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { baseRoomOf, type RoomSharing, roomsOf } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, Section, Text } from '@/components/ui';
import { formatShortRupiah } from '@/lib/figures';
import { OptionCard } from './OptionCard';

interface RoomPickerProps {
  offering: Pick<Offering, 'priceIdr' | 'facts' | 'roomUpgrades'>;
  /** Its extra counts in each room's price. */
  slot: Pick<Slot, 'extraIdr'> | undefined;
  /** Without one, the room that the offering's own price buys. */
  value: RoomSharing | null | undefined;
  onChange: (room: RoomSharing) => void;
}

/** A section of its own, and nothing where there is no choice of room. */
export function RoomPicker({ offering, slot, value, onChange }: RoomPickerProps): ReactElement | null {
  const { t } = useTranslation('terms', { keyPrefix: 'room' });
  const rooms = roomsOf(offering);
  if (rooms.length < 2) return null;
  return (
    <Section title={t('title')}>
      <Grid
        role="radiogroup"
        aria-label={t('title')}
        minItemWidth={widths.smallTile}
        maxColumns={rooms.length}
        gap="sm"
      >
        {rooms.map(({ room, extraIdr }) => (
          <OptionCard
            key={room}
            title={t(`names.${room}`)}
            lines={[
              { text: t(`sleeps.${room}`) },
              {
                text: formatShortRupiah(offering.priceIdr + (slot?.extraIdr ?? 0) + extraIdr),
                tone: 'plain',
                strong: true,
              },
            ]}
            chosen={room === (value ?? baseRoomOf(offering))}
            onPress={() => onChange(room)}
          />
        ))}
      </Grid>
      <Text variant="caption" tone="muted">
        {t('hint')}
      </Text>
    </Section>
  );
}
