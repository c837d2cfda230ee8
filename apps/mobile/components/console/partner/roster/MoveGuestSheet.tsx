import type { Input, RosterPerson } from '@sesafar/contract';
import { lastRoomNumber, roomFault, roomsIn } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ui';
import type { RosterSheetProps } from './open-roster';
import { useRosterAct } from './use-roster-act';

interface Move {
  label: string;
  hint?: string;
  places: Input<'assignRooms'>['places'];
}

/** Offers only what the rules allow: a room with a bed for them, a new room, none, or a swap. */
export function MoveGuestSheet({
  roster,
  person,
  hotelKey,
  onClose,
}: RosterSheetProps & { person: RosterPerson; hotelKey: string }): ReactElement {
  const { t } = useTranslation(['roster', 'arrangements']);
  const assign = useRosterAct('assignRooms', () => t('saved'));
  const own = person.rooms[hotelKey] ?? null;
  const rooms = roomsIn(hotelKey, roster.people);
  const others = rooms.filter(([number]) => number !== own);
  const mates = rooms.find(([number]) => number === own)?.[1].filter(({ id }) => id !== person.id) ?? [];
  const to = (number: string | null): Move['places'] => [{ personId: person.id, number }];

  const free = others
    .filter(([, guests]) => !roomFault([...guests, person]))
    .map(([number, guests]): Move => ({
      label: t('arrangements:room', { number }),
      hint: guests.map(({ name }) => name).join(', '),
      places: to(number),
    }));
  const swaps = (own ? others : []).flatMap(([number, guests]) =>
    guests
      .filter(
        (guest) =>
          guest.roomType === person.roomType &&
          !roomFault([...mates, guest]) &&
          !roomFault([...guests.filter((each) => each !== guest), person]),
      )
      .map((guest): Move => ({
        label: t('rooms.swap', { name: guest.name }),
        hint: t('arrangements:room', { number }),
        places: [...to(number), { personId: guest.id, number: own }],
      })),
  );
  const moves: Move[] = [
    ...free,
    { label: t('rooms.new'), places: to(String(lastRoomNumber(rooms) + 1)) },
    ...(own ? [{ label: t('rooms.none'), places: to(null) }] : []),
    ...swaps,
  ];

  return (
    <ChoiceSheet
      visible
      label={t('rooms.move', { name: person.name })}
      options={moves.map(({ label, hint }, value) => ({ value, label, hint }))}
      value={undefined}
      onChange={(index) =>
        assign.mutate({ id: roster.departure.id, hotel: hotelKey, places: moves[index]?.places ?? [] })
      }
      onClose={onClose}
    />
  );
}
