import { type ItineraryDay, type OfferingFacts } from '@sesafar/contract';
import type { City } from '@sesafar/rules';
import { itineraryOf } from './itinerary';
import { tiers } from './package-tiers';
import { isInRamadan } from './sample-dates';
import { every, slotsOn, type SampleOffering } from './sample-offering';

export interface PackagePlan extends Pick<SampleOffering, 'seller' | 'title' | 'priceIdr' | 'art'> {
  pitch: string;
  tier: keyof typeof tiers;
  facts: OfferingFacts & Required<Pick<OfferingFacts, 'departureCity' | 'airline' | 'directFlight'>>;
  /** In the order of the trip. */
  nights: Partial<Record<City, number>>;
  /** Days in another country on the way home. */
  sideTrip?: ItineraryDay[];
  /** In days from today. Three more follow. */
  firstDeparture: number;
  everyDays?: number;
}

export function toPackage({
  pitch,
  tier,
  facts,
  nights,
  sideTrip,
  firstDeparture,
  everyDays = 21,
  ...plan
}: PackagePlan): SampleOffering {
  const { hotels, inclusions, quota, ramadanExtraIdr, terms } = tiers[tier];
  const stays = (Object.keys(nights) as City[]).map((city) => ({ city, nights: nights[city], ...hotels[city] }));
  const itinerary = itineraryOf(stays, sideTrip);
  return {
    ...plan,
    ...terms,
    city: (nights.madinah ?? 0) > (nights.makkah ?? 0) ? 'madinah' : 'makkah',
    description: `${pitch}\n\nRombongan berangkat dari ${facts.departureCity} dengan ${facts.airline}. Manasik diadakan sebelum keberangkatan, dan pembimbing mendampingi Anda dari bandara hingga pulang.`,
    facts: {
      ...facts,
      roomSharing: 'quad',
      days: itinerary.length,
      visaIncluded: true,
      meals: 'full_board',
      stays,
      itinerary,
    },
    inclusions: [
      'Tiket pesawat pergi-pulang',
      'Visa umrah dan asuransi perjalanan',
      'Hotel dan makan tiga kali sehari',
      'Manasik, pembimbing ibadah dan ziarah',
      ...inclusions,
      'Air zamzam 5 liter',
    ],
    exclusions: ['Pembuatan paspor', 'Vaksinasi', 'Kelebihan bagasi dan keperluan pribadi'],
    cancelFees: [
      { daysBefore: 45, percent: 10 },
      { daysBefore: 30, percent: 25 },
      { daysBefore: 14, percent: 50 },
      { daysBefore: 7, percent: 90 },
    ],
    policyNote:
      'Jemaah yang batal karena sakit dapat melampirkan surat dokter. Kami usahakan pengembalian tiket dan hotel yang belum terpakai.',
    slots: slotsOn(every(everyDays, { from: firstDeparture, times: 4 }), itinerary.length, quota).map((slot) => ({
      ...slot,
      extraIdr: isInRamadan(slot.from) ? ramadanExtraIdr : 0,
    })),
  };
}
