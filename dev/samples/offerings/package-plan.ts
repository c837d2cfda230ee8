import type { OfferingFacts } from '@sesafar/contract';
import type { City } from '@sesafar/rules';
import { itineraryOf } from './itinerary';
import { tiers } from './package-tiers';
import { every, slotsOn, type SampleOffering } from './sample-offering';

export interface PackagePlan extends Pick<SampleOffering, 'seller' | 'title' | 'priceIdr' | 'art'> {
  pitch: string;
  tier: keyof typeof tiers;
  facts: Required<Pick<OfferingFacts, 'departureCity' | 'airline' | 'directFlight' | 'roomSharing'>>;
  /** In the order of the trip. */
  nights: Partial<Record<City, number>>;
  /** In days from today. The others follow every three weeks. */
  firstDeparture: number;
}

export function toPackage({ pitch, tier, facts, nights, firstDeparture, ...plan }: PackagePlan): SampleOffering {
  const { hotels, inclusions, requiredDocs, quota } = tiers[tier];
  const stays = (Object.keys(nights) as City[]).map((city) => ({ city, nights: nights[city], ...hotels[city] }));
  const itinerary = itineraryOf(stays);
  return {
    ...plan,
    city: (nights.madinah ?? 0) > (nights.makkah ?? 0) ? 'madinah' : 'makkah',
    description: `${pitch}\n\nRombongan berangkat dari ${facts.departureCity} dengan ${facts.airline}. Manasik diadakan sebelum keberangkatan, dan pembimbing mendampingi Anda dari bandara hingga pulang.`,
    requiredDocs,
    facts: { ...facts, days: itinerary.length, visaIncluded: true, meals: 'full_board', stays, itinerary },
    inclusions: [
      'Tiket pesawat pergi-pulang',
      'Visa umrah dan asuransi perjalanan',
      'Hotel dan makan tiga kali sehari',
      'Manasik, pembimbing ibadah dan ziarah',
      ...inclusions,
      'Air zamzam 5 liter',
    ],
    exclusions: ['Pembuatan paspor', 'Vaksinasi', 'Kelebihan bagasi dan keperluan pribadi'],
    policyNote:
      'Setelah pesanan dikonfirmasi, pembatalan hingga 30 hari sebelum berangkat dikembalikan 75%, dan hingga 14 hari sebelumnya 50%. Sesudah itu hanya biaya yang belum terpakai yang dikembalikan.',
    slots: slotsOn(every(21, { from: firstDeparture, times: 4 }), itinerary.length, quota),
  };
}
