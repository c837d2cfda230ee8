import type { Gender } from '@sesafar/rules';
import { openAccount, type Account } from '../accounts';
import { testLogins, type TestLogin } from '../logins';
import type { Stack } from '../stack';
import type { Household, People, Story } from './world';

type Person = [name: string, gender: Gender, birthDate: string, kinship?: string];
export type Members = [head: Person, ...inCare: Person[]];

const pilgrimAndMother: Members = [
  [testLogins.pilgrim.name, 'female', '1978-04-12'],
  ['Aminah Sulaiman', 'female', '1954-08-17', 'Ibu'],
];

const daughterAndParents: Members = [
  [testLogins.payingPilgrim.name, 'female', '1989-06-02'],
  ['Sumarni Widodo', 'female', '1961-03-11', 'Ibu'],
  ['Slamet Riyadi', 'male', '1957-10-24', 'Ayah'],
];

const crowd: Members[] = [
  [
    ['Ahmad Fauzi', 'male', '1971-02-03'],
    ['Nurhayati Fauzi', 'female', '1974-11-21', 'Istri'],
    ['Zahra Aulia', 'female', '2004-06-09', 'Anak'],
    ['Fikri Ramadhan', 'male', '2008-09-14', 'Anak'],
  ],
  [
    ['Ratna Dewi', 'female', '1983-07-30'],
    ['Sri Mulyati', 'female', '1958-01-25', 'Ibu'],
  ],
  [
    ['Bambang Sutrisno', 'male', '1962-10-05'],
    ['Endang Purwanti', 'female', '1965-03-18', 'Istri'],
  ],
  [
    ['Andi Mappasessu', 'male', '1979-12-11'],
    ['Besse Nurlina', 'female', '1982-05-02', 'Istri'],
    ['Andi Tenri', 'female', '2010-02-27', 'Anak'],
  ],
  [
    ['Cut Marlina', 'female', '1988-09-08'],
    ['Teuku Iskandar', 'male', '1985-04-19', 'Suami'],
  ],
  [
    ['Dedi Kurniawan', 'male', '1990-01-16'],
    ['Asep Saepudin', 'male', '1957-06-06', 'Ayah'],
    ['Euis Komariah', 'female', '1961-12-01', 'Ibu'],
  ],
  [['Fitri Handayani', 'female', '1993-03-23']],
  [
    ['Syahrul Nasution', 'male', '1968-08-28'],
    ['Rosmawati Lubis', 'female', '1970-10-13', 'Istri'],
  ],
  [
    ['Yusuf Maulana', 'male', '1996-05-17'],
    ['Annisa Putri', 'female', '1997-11-04', 'Istri'],
  ],
  [
    ['Halimah Tanjung', 'female', '1966-02-14'],
    ['Rahmi Yulianti', 'female', '1969-07-07', 'Adik'],
  ],
];

export async function addHousehold(stack: Stack, email: string, [head, ...inCare]: Members): Promise<Household> {
  const details = ([name, gender, birthDate, kinship]: Person) => ({
    name,
    gender,
    birthDate,
    kinship,
    nationality: 'ID',
  });
  const account = await openAccount(stack, email);
  await account.updateMe(details(head));
  const travellerIds = [account.id];
  for (const person of inCare) travellerIds.push((await account.addTraveller(details(person))).id);
  return { ...account, travellerIds };
}

export function sampleEmail(name: string): string {
  return `${name.toLowerCase().replace(/\W+/g, '.')}@sesafar.test`;
}

export async function addPeople(stack: Stack): Promise<People> {
  const { pilgrim, newPilgrim, family, partner, pendingPartner, admin } = testLogins;
  // They start as pilgrims, and get their roles by applying and accepting as anyone would.
  const signUp = ({ email, name }: TestLogin): Promise<Account> => openAccount(stack, email, { name });
  return {
    logins: {
      admin: await openAccount(stack, admin.email, { name: admin.name, role: admin.role }),
      pilgrim: await addHousehold(stack, pilgrim.email, pilgrimAndMother),
      newPilgrim: await signUp(newPilgrim),
      payingPilgrim: await addHousehold(stack, testLogins.payingPilgrim.email, daughterAndParents),
      overduePilgrim: await addHousehold(stack, testLogins.overduePilgrim.email, [
        [testLogins.overduePilgrim.name, 'male', '1975-01-19'],
      ]),
      family: await addHousehold(stack, family.email, [[family.name, 'male', '2001-09-20']]),
      partner: await signUp(partner),
      staff: await signUp(testLogins.staff),
      pendingPartner: await signUp(pendingPartner),
    },
    crowd: await Promise.all(crowd.map((members) => addHousehold(stack, sampleEmail(members[0][0]), members))),
  };
}

export const familyLink: Story = ({ at, logins }) => {
  at(-45, async () => {
    const { id } = await logins.pilgrim.inviteFamily({ target: testLogins.family.email, canBook: true });
    await logins.family.acceptFamilyLink({ id });
  });
};
