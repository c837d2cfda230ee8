import type { Trip } from '@sesafar/contract';
import { type CalendarDate, isService, phaseOf, type TripPhase, wantsDocument } from '@sesafar/rules';
import type { QueuedUpload } from '@/stores/upload-queue';

/** A trip as it stands on this device, which knows the day and what is waiting to be uploaded. */
export interface ShownTrip extends Trip {
  today: CalendarDate;
  phase: TripPhase;
  /** The user booked it or is on it, and does not only follow it. */
  own: boolean;
  travels: boolean;
  /** Whose hotel, room and bus are shown: the user's, or else the pilgrim's, or else the first traveller's. */
  focus: { id: string; name: string };
}

interface Device {
  userId: string;
  localDay: CalendarDate;
  saudiDay: CalendarDate;
  uploads: readonly QueuedUpload[];
}

/** A trip begins by the calendar at home. From then on it keeps Saudi days, even on a phone left on Jakarta's time. */
function dayOn({ dates }: Trip, { localDay, saudiDay }: Device): CalendarDate {
  if (!dates || saudiDay >= dates.startDate) return saudiDay;
  return localDay < dates.startDate ? localDay : dates.startDate;
}

function withQueued({ checklists }: Trip, uploads: readonly QueuedUpload[]): Trip['checklists'] {
  return checklists.map((checklist) => {
    const waiting = uploads.filter(({ traveller, refusal }) => traveller.id === checklist.traveller.id && !refusal);
    const checks = checklist.checks.map((check) =>
      wantsDocument(check) && waiting.some(({ type }) => type === check.step)
        ? { ...check, finding: 'queued' as const }
        : check,
    );
    return { ...checklist, checks };
  });
}

export function showTrip(trip: Trip, device: Device): ShownTrip {
  const { pilgrimId, pilgrimName, checklists, orders } = trip;
  const today = dayOn(trip, device);
  const party = [
    ...checklists.map(({ traveller }) => traveller),
    ...orders.filter(isService).flatMap(({ travellers }) => travellers),
  ];
  const [user, pilgrim] = [device.userId, pilgrimId].map((userId) => party.find(({ id }) => id === userId));
  return {
    ...trip,
    today,
    phase: phaseOf(trip, today),
    own: pilgrimId === device.userId || user !== undefined,
    travels: user !== undefined,
    focus: user ?? pilgrim ?? party[0] ?? { id: pilgrimId, name: pilgrimName },
    checklists: withQueued(trip, device.uploads),
  };
}

export const isAhead = ({ phase }: ShownTrip): boolean => phase !== 'after';

export const tripLink = ({ id }: Pick<Trip, 'id'>): `/schedule?trip=${string}` => `/schedule?trip=${id}`;
