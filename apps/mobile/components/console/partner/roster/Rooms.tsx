import type { RosterPerson } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { isChildOn, roomFault, roomsIn, roomTypeOf, spareBeds } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Button,
  ChoiceChips,
  ConfirmDialog,
  EmptyState,
  Grid,
  IconButton,
  Row,
  Tag,
  Text,
  useWide,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { hotelLabel } from '@/lib/console/partner/roster-words';
import { dotted } from '@/lib/figures';
import { FirstFew } from './FirstFew';
import { MoveGuestSheet } from './MoveGuestSheet';
import type { RosterProps } from './open-roster';
import { PlaceCard } from './PlaceCard';
import { RoomNumberSheet } from './RoomNumberSheet';
import { useRosterAct } from './use-roster-act';

function ClearButton({ roster, hotelKey: hotel }: RosterProps & { hotelKey: string }): ReactElement {
  const { t } = useTranslation('roster', { keyPrefix: 'rooms.clear' });
  const assign = useApiMutation('assignRooms');
  const places = roster.people.flatMap(({ id, rooms }) => (rooms[hotel] ? { personId: id, number: null } : []));
  return (
    <ActionButton small variant="outline" label={t('action')} done={t('done')}>
      {({ dialog, follow }) => (
        <ConfirmDialog
          {...dialog}
          danger
          title={t('title')}
          body={t('body')}
          confirmLabel={t('action')}
          onConfirm={() => follow(assign.mutateAsync({ id: roster.departure.id, hotel, places }))}
        />
      )}
    </ActionButton>
  );
}

export function Rooms({ roster }: RosterProps): ReactElement {
  const { t } = useTranslation(['roster', 'arrangements', 'terms']);
  const { departure, people, hotels } = roster;
  const wide = useWide();
  const [chosenKey, setChosenKey] = useState<string>();
  const [open, setOpen] = useState<RosterPerson | RosterPerson[]>();
  const close = (): void => setOpen(undefined);
  const proposing = useRosterAct('proposeRooms', ({ placed }) =>
    placed > 0 ? t('rooms.proposed', { count: placed }) : t('rooms.needsSex'),
  );
  const hotelKey = (hotels.find(({ key }) => key === chosenKey) ?? hotels[0])?.key ?? '';
  const rooms = roomsIn(hotelKey, people);
  const waiting = people.filter((person) => !person.rooms[hotelKey]);
  const spare = rooms.reduce((sum, [, guests]) => sum + Math.max(0, spareBeds(guests)), 0);
  if (people.length === 0) return <EmptyState icon="bed" {...t('empty', { returnObjects: true })} />;

  function drawRoom([number, guests]: (typeof rooms)[number]): ReactElement {
    const [title, fault, beds] = [t('arrangements:room', { number }), roomFault(guests), spareBeds(guests)];
    const [sex, otherSex] = new Set(guests.flatMap(({ gender }) => gender ?? []));
    const who = otherSex ? !fault && t('rooms.who.family') : sex && t(`rooms.who.${sex}`);
    const hasNoAdult = guests.every(({ birthDate }) => isChildOn(departure.startDate, birthDate));
    const trailing = (
      <>
        {hasNoAdult && !fault && <Tag tone="waiting" label={t('rooms.noAdult')} />}
        {fault && <Tag tone="wrong" label={t(`rooms.faults.${fault}`)} />}
        <IconButton
          icon="pencil"
          size="sm"
          label={`${t('rooms.renumber')}: ${title}`}
          onPress={() => setOpen(guests)}
        />
      </>
    );
    const caption = dotted(
      t(`terms:room.names.${roomTypeOf(guests)}`),
      who,
      beds > 0 && t('rooms.spare', { count: beds }),
    );
    return (
      <PlaceCard
        key={number}
        roster={roster}
        title={title}
        caption={caption}
        trailing={trailing}
        people={guests}
        onMove={setOpen}
      />
    );
  }

  return (
    <>
      <ChoiceChips
        scroll={!wide}
        label={t('rooms.hotel')}
        options={hotels.map((hotel) => ({ value: hotel.key, label: hotelLabel(hotel) }))}
        value={hotelKey}
        onChange={setChosenKey}
      />
      <Row wrap justify="between" gap="md" paddingY="xs">
        <Text variant={rooms.length > 0 ? 'label' : 'small'}>
          {rooms.length > 0
            ? dotted(t('rooms.count', { count: rooms.length }), t('rooms.spare', { count: spare }))
            : t('rooms.how')}
        </Text>
        <Row wrap shrink>
          {rooms.length > 0 && <ClearButton roster={roster} hotelKey={hotelKey} />}
          {waiting.length > 0 && (
            <Button
              small
              icon="sparkles"
              label={t('rooms.propose')}
              busy={proposing.isPending}
              onPress={() => proposing.mutate({ id: departure.id })}
            />
          )}
        </Row>
      </Row>
      {waiting.length > 0 && (
        <PlaceCard broad waiting roster={roster} title={t('rooms.waiting')} people={waiting} onMove={setOpen} />
      )}
      <FirstFew of={rooms}>{(shown) => <Grid minItemWidth={widths.card}>{shown.map(drawRoom)}</Grid>}</FirstFew>
      {Array.isArray(open) ? (
        <RoomNumberSheet roster={roster} people={open} hotelKey={hotelKey} onClose={close} />
      ) : (
        open && <MoveGuestSheet roster={roster} person={open} hotelKey={hotelKey} onClose={close} />
      )}
    </>
  );
}
