import type { Traveller } from '@sesafar/contract';
import { specimenScan, uploadPicture } from './pictures';
import { HOUR } from './timeline';
import { cycle, type Household, type Story, type World } from './world';

const titles = { passport: 'Paspor', photo: 'Pasfoto', vaccination: 'Sertifikat vaksinasi', visa: 'Visa umrah' };
const BASICS = ['passport', 'photo', 'vaccination'] as const;

const labels = {
  name: 'Nama lengkap',
  birthDate: 'Tanggal lahir',
  passportNo: 'Nomor paspor',
  issuedDate: 'Tanggal vaksin',
  expiryDate: 'Berlaku sampai',
};
const printedDate = new Intl.DateTimeFormat('id', { dateStyle: 'medium', timeZone: 'UTC' });

function printed(facts: Record<string, string | null>): [label: string, value: string][] {
  return Object.entries(labels).flatMap(([field, label]) => {
    const value = facts[field];
    return value ? [[label, field.endsWith('Date') ? printedDate.format(new Date(value)) : value]] : [];
  });
}

interface Filing {
  owner: Household;
  types: readonly (keyof typeof titles)[];
  on: number;
  /** Without it, an admin verifies them a day later, if that day has come. */
  rejectReason?: string;
  only?: (traveller: Traveller) => boolean;
}

export function fileDocuments(
  { at, date, logins: { admin } }: World,
  { owner, types, on, rejectReason, only = () => true }: Filing,
): void {
  at(on, async () => {
    for (const { id: travellerId, name, birthDate } of (await owner.listTravellers()).items.filter(only)) {
      const digits = (birthDate ?? '').replaceAll('-', '').slice(1);
      const details = {
        passport: { passportNo: `X${digits}`, expiryDate: date(700 + (Number(digits) % 900)) },
        photo: {},
        vaccination: { issuedDate: date(-175), expiryDate: date(900) },
        visa: { expiryDate: date(75) },
      };
      for (const type of types) {
        const fileKey = await uploadPicture(
          owner,
          specimenScan(titles[type], printed({ name, birthDate, ...details[type] })),
        );
        const { id } = await owner.addDocument({ type, fileKey, travellerId, ...details[type] });
        at(on + 1, () => (rejectReason ? admin.rejectDocument({ id, rejectReason }) : admin.verifyDocument({ id })));
      }
    }
  });
}

export const documents: Story = (world) => {
  const {
    crowd,
    logins: { pilgrim },
  } = world;
  for (const owner of [pilgrim, ...crowd]) fileDocuments(world, { owner, types: BASICS, on: -170 });

  fileDocuments(world, { owner: pilgrim, types: ['visa'], on: -9, only: ({ id }) => id === pilgrim.id });
  fileDocuments(world, {
    owner: pilgrim,
    types: ['visa'],
    on: -9,
    only: ({ id }) => id !== pilgrim.id,
    rejectReason: 'Nomor visa terpotong. Mohon foto ulang seluruh halamannya.',
  });
  // These are still waiting for an admin.
  fileDocuments(world, { owner: cycle(crowd, 1), types: ['passport'], on: -7 * HOUR });
  fileDocuments(world, { owner: cycle(crowd, 3), types: ['vaccination'], on: -2 * HOUR });
};
