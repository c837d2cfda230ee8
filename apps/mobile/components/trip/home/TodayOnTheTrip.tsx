import {
  coversNight,
  formatPhone,
  hasVoucher,
  hotelAt,
  isOn,
  isService,
  nightOf,
  type SlotDates,
  staysOf,
} from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, Column, IconButton, ListRow, MenuSheet, Row, useWide } from '@/components/ui';
import { LostButton } from '@/components/umrah/emergency/LostButton';
import { Presence } from '@/components/umrah/groups/Presence';
import { type TripGroup, useTripGroup } from '@/hooks/trip/use-trip-group';
import { useTripNow } from '@/hooks/use-trips';
import { call } from '@/lib/call';
import { dotted } from '@/lib/figures';
import { type ShownTrip, tripLink } from '@/lib/shown-trip';
import { iconOf } from '@/lib/trip/trip-words';
import { DayCard } from './DayCard';
import { HotelRow } from './HotelRow';
import { Programme } from './Programme';
import { TripHelp } from './TripHelp';

function WaysBack({ trip, group: { leader, joined } }: { trip: ShownTrip; group: TripGroup }): ReactElement | null {
  const { t } = useTranslation('home');
  const now = useTripNow();
  const { focus, today, warnings, orders } = trip;
  const hotel = hotelAt(staysOf(trip, focus.id), now);
  const noBed = warnings.some((warning) => warning.kind === 'no_bed' && coversNight(warning, today));
  const bus = orders.flatMap(({ travellers }) => travellers).find((each) => each.id === focus.id && each.bus)?.bus;
  const openGroup = joined && (() => router.push(`/groups/${joined.id}`));
  if (!hotel?.name && !noBed && !leader && !joined) return null;

  return (
    <CardList>
      {noBed && (
        <ListRow icon="alert-circle" tone="wrong" title={t('noBed')} onPress={() => router.push(tripLink(trip))} />
      )}
      {hotel?.name ? (
        <HotelRow
          hotel={hotel}
          withWay={trip.travels}
          caption={t(hotel.endDate > nightOf(now) ? 'tonight' : 'lastNight')}
        />
      ) : null}
      {leader && (
        <ListRow
          icon="flag"
          title={leader.name}
          subtitle={dotted(t('leader'), Boolean(bus) && t('bus', { bus }))}
          chevron={false}
          onPress={openGroup}
          action={
            leader.phone ? (
              <IconButton
                variant="solid"
                icon="call"
                size="md"
                label={t('call', { name: leader.name, number: formatPhone(leader.phone) })}
                onPress={() => call(leader.phone)}
              />
            ) : null
          }
        />
      )}
      {!leader && joined && <ListRow icon="people" title={joined.name} subtitle={t('youLead')} onPress={openGroup} />}
    </CardList>
  );
}

/** Opens today's voucher, and asks which where there are several. */
function VoucherButton({ trip: { orders, today, travels, focus } }: { trip: ShownTrip }): ReactElement | null {
  const { t } = useTranslation('home');
  const [choosing, setChoosing] = useState(false);
  const held = orders.filter(
    (order) =>
      isService(order) && order.endDate >= today && hasVoucher({ ...order, travels: travels && isOn(order, focus.id) }),
  );
  const current = held.filter(({ startDate }) => startDate <= today);
  const items = (current.length > 0 ? current : held).map((order) => ({
    label: order.title,
    icon: iconOf(order),
    onPress: () => router.push(`/orders/${order.id}/voucher`),
  }));
  const [first, another] = items;
  if (!first) return null;
  return (
    <>
      <Button
        grow
        variant="outline"
        icon="qr-code"
        label={t('voucher')}
        onPress={another ? () => setChoosing(true) : first.onPress}
      />
      <MenuSheet visible={choosing} title={t('voucher')} items={items} onClose={() => setChoosing(false)} />
    </>
  );
}

/** Home during a trip, for whoever is on it and for their family. All of it is worked out on the device. */
export function TodayOnTheTrip({ trip, dates }: { trip: ShownTrip; dates: SlotDates }): ReactElement {
  const group = useTripGroup(trip);
  const wide = useWide();
  const Panes = wide ? Row : Column;
  return (
    <Column>
      <DayCard trip={trip} dates={dates} />
      {trip.own && <TripHelp />}
      <Panes gap="md" align={wide ? 'start' : 'stretch'}>
        <Column grow={wide}>
          <Programme trip={trip} group={group} />
        </Column>
        <Column grow={wide}>
          <WaysBack trip={trip} group={group} />
          {!trip.travels && group.ofDeparture && <Presence group={group.ofDeparture} />}
          {trip.own && (
            <Row wrap gap="md">
              <LostButton grow />
              <VoucherButton trip={trip} />
            </Row>
          )}
        </Column>
      </Panes>
    </Column>
  );
}
