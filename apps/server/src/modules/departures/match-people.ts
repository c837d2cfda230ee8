import type { OfficeDetails } from '@sesafar/contract';
import { foldName, groupedBy } from '@sesafar/rules';

const numberFields = ['nik', 'passportNo'] as const;
type NumberField = (typeof numberFields)[number];
type Described = Pick<OfficeDetails, 'name'> &
  Partial<Pick<OfficeDetails, 'gender' | 'birthDate' | 'fatherName' | NumberField>>;

interface Match<Listed> {
  /** The person on the roster whom the row describes. */
  listed?: Listed;
  /** An earlier row describes the same person. */
  repeated?: boolean;
  /** The row has a number that is someone else's. */
  taken?: NumberField;
}

const numbersOf = (person: Described): [NumberField, string][] =>
  numberFields.flatMap((field): [NumberField, string][] =>
    person[field] ? [[field, `${field} ${person[field]}`]] : [],
  );

const differIn = (one: Described, other: Described, ...fields: (keyof Described)[]): boolean =>
  fields.some((field) => one[field] && other[field] && foldName(one[field]) !== foldName(other[field]));

/** "Slamet" and "H. Slamet Riyadi" are alike. Twins, whose row was copied with its number, are not. */
function namesAlike(one: Described, other: Described): boolean {
  const [shorter = [], longer = []] = [one, other]
    .map(({ name }) => foldName(name).split(' '))
    .sort((a, b) => a.length - b.length);
  return shorter.join('') === longer.join('') || shorter.every((word) => longer.includes(word));
}

/**
 * Says of each row whether it is somebody new. A NIK or a passport number decides. Without one in common a name does,
 * unless something else about the two differs. A phone number says nothing, since a whole village may give the same.
 */
export function matchPeople<Listed extends Described>(rows: Described[], roster: Listed[]): Match<Listed>[] {
  const holders = new Map<string, { person: Described; listed?: Listed }>(
    roster.flatMap((listed) => numbersOf(listed).map(([, key]) => [key, { person: listed, listed }] as const)),
  );
  const namesakes = groupedBy(roster, ({ name }) => foldName(name));
  const foundByNumber = new Set(rows.flatMap(numbersOf).map(([, key]) => holders.get(key)?.listed));
  const claimed = new Set<Listed>();
  const earlier = new Map<string, Described[]>();

  function match(row: Described, name: string): Match<Listed> {
    const held = numbersOf(row).flatMap(([field, key]) => {
      const holder = holders.get(key);
      return holder ? { field, ...holder } : [];
    });
    const stranger = held.find(({ person }) => !namesAlike(row, person) || differIn(row, person, 'nik'));
    if (stranger) return { taken: stranger.field };
    const fits = (other: Described): boolean => !differIn(row, other, 'nik', 'birthDate', 'gender', 'fatherName');
    // Another passport is a renewed one only if the birth date says that this is the same person.
    const couldBe = (other: Described): boolean =>
      fits(other) && (!differIn(row, other, 'passportNo') || Boolean(row.birthDate && other.birthDate));
    const listed = held[0]
      ? held[0].listed
      : namesakes.get(name)?.find((each) => !foundByNumber.has(each) && !claimed.has(each) && couldBe(each));
    if (listed && !claimed.has(listed)) return { listed };
    return {
      repeated: held.length > 0 || earlier.get(name)?.some((each) => !differIn(row, each, 'passportNo') && fits(each)),
    };
  }

  return rows.map((row) => {
    const name = foldName(row.name);
    const result = name ? match(row, name) : {};
    if (result.listed) claimed.add(result.listed);
    for (const [, key] of numbersOf(row)) if (name && !holders.has(key)) holders.set(key, { person: row });
    if (!result.repeated) earlier.set(name, [...(earlier.get(name) ?? []), row]);
    return result;
  });
}
