import type { Input } from '@sesafar/contract';
import type { City } from '@sesafar/rules';
import type { Given, Person } from './given';

/** A confirmed room, between two days counted from today. */
export function bookHotel(
  given: Given,
  pilgrim: Person,
  [title, city, from, to]: [string, City, number, number],
  wish: Parameters<Given['confirmedOrder']>[0] = {},
) {
  const slots = [{ startDate: given.inDays(from), endDate: given.inDays(to), quota: 9 }];
  return given.confirmedOrder({ pilgrim, category: 'hotel', title, city, slots, ...wish });
}

/** Has all that the border asks for, but for the documents that `papers` changes, or leaves out with null. */
export async function preparedPilgrim(
  given: Given,
  papers: Partial<Record<'passport' | 'vaccination' | 'visa', Partial<Input<'addDocument'>> | null>> = {},
) {
  const pilgrim = await given.pilgrim();
  await pilgrim.updateMe({ birthDate: '1958-08-17', gender: 'female' });
  for (const type of ['passport', 'vaccination', 'visa'] as const)
    if (papers[type] !== null) await given.document(pilgrim, type, papers[type]);
  return pilgrim;
}

/** Five days, with two hotels in Makkah and the last night on the plane. */
export const threeHotels = {
  visaIncluded: true,
  stays: [
    { city: 'madinah', hotelName: 'Qasr Raudhah', nights: 1, lat: 24.4712, lng: 39.6115 },
    { city: 'makkah', hotelName: 'Wisma Aziziyah', nights: 1 },
    {
      city: 'makkah',
      hotelName: 'Dar Ajyad',
      nights: 2,
      address: 'Ajyad Street 12',
      arabicName: 'دار أجياد',
      lat: 21.4185,
      lng: 39.8275,
    },
  ],
  itinerary: ['Fly to Madinah', 'Ihram at Bir Ali', 'Ziarah to Arafah', 'Farewell tawaf', 'Fly home'].map((title) => ({
    title,
  })),
} satisfies Input<'createOffering'>['facts'];
