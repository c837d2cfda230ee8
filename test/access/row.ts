import { routes, type ClientEventName, type EventInput, type Input, type RouteName } from '@sesafar/contract';
import type { Person } from '../support/given';
import { callers, type Caller } from './cast';
import type { Scene } from './scene';

export type Call = RouteName | ClientEventName;
type InputOf<Name extends Call> = Name extends RouteName ? Input<Name> : EventInput<Name & ClientEventName>;

interface Remarks {
  /** Tells a call's rows apart. */
  of?: string;
  /** What those who are not allowed get in place of 401 or 403. */
  others?: string;
  /** Callers who are refused in another way. */
  but?: Partial<Record<Caller, string>>;
  /** It changes who its callers are, so it needs a scene of its own. */
  alone?: true;
}

export interface Row extends Remarks {
  name: Call;
  title: string;
  allowed: Caller[];
  /** A valid input, with new records where the call would use them up. */
  input: (scene: Scene, caller: Person) => unknown;
}

export function row<Name extends Call>(
  name: Name,
  allowed: Caller[],
  input?: (scene: Scene, caller: Person) => InputOf<Name> | Promise<InputOf<Name>>,
  remarks: Remarks = {},
): Row {
  return {
    name,
    title: remarks.of ? `${name} (${remarks.of})` : name,
    allowed,
    input: input ?? (() => ({})),
    ...remarks,
  };
}

/**
 * What a caller must get. Unless a row names them, staff get what the partner gets, and on a pilgrim's route what any
 * unrelated pilgrim gets. So do removed staff, on every route.
 */
export function expectedOf(row: Row, caller: Caller): string {
  const { name, allowed, but, others } = row;
  const stated = allowed.includes(caller) ? 'ok' : but?.[caller];
  if (stated) return stated;
  if (caller === 'staff' && routes[name as RouteName]?.access !== 'booker') return expectedOf(row, 'partner');
  if (caller === 'staff' || caller === 'removedStaff')
    return expectedOf(row, allowed.includes('stranger') ? 'revokedMember' : 'stranger');
  return others ?? (caller === 'guest' ? '401' : '403');
}

/** For what only a company's owner may do. */
export const notStaff: Remarks = { but: { staff: '403' } };

export const except = (group: Caller[], ...left: Caller[]): Caller[] => group.filter((each) => !left.includes(each));

export const all = (group: Caller[], outcome: string) => Object.fromEntries(group.map((each) => [each, outcome]));

export const anyone = except([...callers], 'staff', 'removedStaff');
export const users = except(anyone, 'guest', 'suspended');
export const family: Caller[] = ['owner', 'member', 'bookingMember'];
export const bookers: Caller[] = [...family, 'revokedMember', 'stranger'];
export const partners: Caller[] = ['partner', 'otherPartner'];
export const admin: Caller[] = ['admin'];

export const idOf = async (record: { id: string } | Promise<{ id: string }>) => ({ id: (await record).id });
