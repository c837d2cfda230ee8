import type { DepartureDetail, Roster, RosterPerson } from '@sesafar/contract';

/** What every part of a departure's screen works from. */
export interface OpenRoster extends Roster {
  departure: DepartureDetail;
}

export interface RosterProps {
  roster: OpenRoster;
}

/** A sheet that shows for as long as it is mounted. */
export interface RosterSheetProps extends RosterProps {
  onClose: () => void;
}

export interface PeopleSheetProps extends RosterSheetProps {
  people: RosterPerson[];
}

export const idsOf = (people: readonly { id: string }[]): string[] => people.map(({ id }) => id);
