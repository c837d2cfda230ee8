import type { RosterPerson } from '@sesafar/contract';
import { hasVisaDesk, visaStates } from '@sesafar/rules';
import { useTranslation } from 'react-i18next';
import type { TableColumn } from '@/components/console/table/columns';
import { Column, Text } from '@/components/ui';
import { roomNumbers, sexAndAge } from '@/lib/console/partner/roster-words';
import type { OpenRoster } from './open-roster';
import { Balance, Lacking, Passport, Visa } from './Standing';

export function useRosterColumns({ departure, hotels }: OpenRoster): TableColumn<RosterPerson>[] {
  const { t } = useTranslation(['roster', 'terms']);
  type Key = 'name' | 'sexAndAge' | 'booked' | 'passport' | 'balance' | 'visa' | 'room' | 'bus';
  type Parts = Pick<TableColumn<RosterPerson>, 'cell' | 'sortBy'>;
  const column = (key: Key, width: number, parts: Parts): TableColumn<RosterPerson> => ({
    key,
    width,
    title: t(`columns.${key}`),
    ...parts,
  });

  const visa = column('visa', 116, {
    cell: (person) => <Visa bare person={person} />,
    sortBy: ({ visaState }) => visaStates.indexOf(visaState),
  });
  const room = column('room', 92, {
    cell: (person) => (
      <Column shrink gap="none">
        <Text variant="small">{roomNumbers(person, hotels)}</Text>
        <Text variant="caption" tone="muted">
          {t(`terms:room.names.${person.roomType}`)}
        </Text>
      </Column>
    ),
    sortBy: ({ rooms }) => hotels.map(({ key }) => rooms[key]).find(Boolean),
  });
  return [
    column('name', 176, {
      cell: (person) => (
        <>
          <Text variant="label">{person.name}</Text>
          <Lacking person={person} />
        </>
      ),
      sortBy: ({ name }) => name,
    }),
    column('sexAndAge', 84, {
      cell: (person) => sexAndAge(person, departure.startDate),
      sortBy: (person) => sexAndAge(person, departure.startDate),
    }),
    column('booked', 132, { cell: ({ order }) => order?.code ?? t('office'), sortBy: ({ order }) => order?.code }),
    column('passport', 136, {
      cell: (person) => <Passport person={person} />,
      sortBy: ({ passport, passportNo }) => `${passport} ${passportNo}`,
    }),
    column('balance', 148, { cell: (person) => <Balance person={person} />, sortBy: ({ order }) => order?.balanceIdr }),
    ...(hasVisaDesk(departure.category) ? [visa] : []),
    ...(hotels.length > 0
      ? [room, column('bus', 62, { cell: ({ bus }) => bus ?? '–', sortBy: ({ bus }) => bus })]
      : []),
  ];
}
