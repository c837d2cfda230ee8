import type { Offering, OfferingDetails, OfferingFacts } from '@sesafar/contract';
import { get, set } from 'react-hook-form';
import type { OfferingValues } from './offering-form';

/** What can be edited on one device while another is edited on a second. */
export type Part = Exclude<keyof OfferingValues, 'facts'> | `facts.${keyof OfferingFacts}`;

/** Showing a field in a form can give it a blank value, and the server orders keys its own way. Neither is a change. */
function canonical(_key: string, value: unknown): unknown {
  if (value === '' || (Array.isArray(value) && value.length === 0)) return undefined;
  if (Number.isNaN(value)) return 'unreadable';
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([one], [other]) => one.localeCompare(other)));
}

export function editedParts(before: OfferingValues, after: OfferingValues): Part[] {
  const facts = Object.keys({ ...before.facts, ...after.facts }).map((name) => `facts.${name}`);
  const parts = [...Object.keys({ ...before, ...after }).filter((name) => name !== 'facts'), ...facts] as Part[];
  const valueIn = (values: OfferingValues, part: Part): string => JSON.stringify(get(values, part), canonical);
  return parts.filter((part) => valueIn(before, part) !== valueIn(after, part));
}

/** `values` with these parts as `source` has them. */
export function withParts(values: OfferingValues, parts: Part[], source: OfferingValues): OfferingValues {
  const merged = { ...values, facts: { ...values.facts } };
  for (const part of parts) set(merged, part, get(source, part));
  return merged;
}

/** The parts that both sides have changed since `seen`, and differently. */
export function clashingParts(seen: OfferingValues, mine: OfferingValues, theirs: OfferingValues): Part[] {
  const [changedThere, differing] = [editedParts(seen, theirs), editedParts(mine, theirs)];
  return editedParts(seen, mine).filter((part) => changedThere.includes(part) && differing.includes(part));
}

type Detail = keyof OfferingDetails;
const savedAs: Partial<Record<Part, Detail[]>> = {
  position: ['lat', 'lng'],
  roomExtras: ['roomUpgrades'],
  'facts.roomSharing': ['facts', 'roomUpgrades'],
};

/** What to send so that only the edited parts change, and only while they are as `latest` has them. */
export function changesFor(
  edited: Part[],
  details: OfferingDetails,
  latest: Offering,
): Partial<OfferingDetails> & { seen: Partial<OfferingDetails> } {
  const wanted = { ...details, facts: { ...latest.facts } };
  for (const part of edited) if (part.startsWith('facts.')) set(wanted, part, get(details, part));
  const fields = edited.flatMap((part) => savedAs[part] ?? (part.split('.')[0] as Detail));
  const pickFrom = (source: Partial<OfferingDetails>): Partial<OfferingDetails> =>
    Object.fromEntries(fields.map((field) => [field, source[field]]));
  return { ...pickFrom(wanted), seen: pickFrom(latest) };
}
