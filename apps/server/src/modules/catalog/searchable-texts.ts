import type { amenities, guideLanguages, Offering, vehicles } from '@sesafar/contract';
import { bedsIn, roomSharings, roomsOf } from '@sesafar/rules';
import { hotelStandard, isAccessible } from './listed-facts';
import { categoryWords } from './synonyms';
import type { WeightedTexts } from './words';

// One word for each value is enough, since a search looks for all the words of a group in `synonyms`.

const amenityWords: Record<(typeof amenities)[number], string> = {
  wifi: 'wifi',
  mosque_view: 'menghadap masjid',
  shuttle: 'shuttle',
  indonesian_food: 'masakan indonesia',
  restaurant: 'restoran',
  laundry: 'laundry',
  wheelchair_access: 'kursi roda',
  prayer_room: 'musala',
  family_rooms: 'kamar keluarga',
  kettle: 'ketel',
};
const vehicleWords: Record<(typeof vehicles)[number], string> = {
  car: 'mobil sedan',
  suv: 'mobil suv',
  van: 'mobil van',
  minibus: 'minibus',
  coach: 'bus',
  train: 'kereta',
};
const languageWords: Record<(typeof guideLanguages)[number], string> = {
  indonesian: 'indonesia',
  javanese: 'jawa',
  sundanese: 'sunda',
  madurese: 'madura',
  malay: 'melayu',
  arabic: 'arab',
  english: 'inggris',
};

// About six minutes on foot.
const NEAR_MOSQUE_METRES = 500;

const stated = (...texts: (string | false | 0 | null | undefined)[]): string[] => texts.flatMap((text) => text || []);

type Searchable = Pick<
  Offering,
  | 'category'
  | 'city'
  | 'title'
  | 'description'
  | 'facts'
  | 'distanceMetres'
  | 'inclusions'
  | 'roomUpgrades'
  | 'depositIdr'
>;

/** A is what an offering is, B what it is called, C what it has and D what it mentions. */
export function searchableTexts(offering: Searchable, partnerName: string): WeightedTexts {
  const { category, title, description, facts, inclusions, depositIdr } = offering;
  const { stays = [], amenities = [], languages = [], contents = [], itinerary = [] } = facts;
  const { stars } = hotelStandard(offering);
  const places = [offering, ...stays];
  return {
    A: stated(
      categoryWords[category],
      category === 'package' && 'umrah',
      ...new Set(places.map(({ city }) => city)),
      facts.departureCity,
      facts.airline,
      facts.days && `${facts.days} hari`,
      stars && `bintang ${stars}`,
    ),
    B: stated(title, facts.routeFrom, facts.routeTo),
    C: stated(
      partnerName,
      facts.arabicName,
      facts.visaKind,
      facts.multipleEntry && 'multiple entry',
      facts.directFlight && 'langsung',
      facts.meals && facts.meals !== 'none' && 'sarapan',
      facts.vehicle && vehicleWords[facts.vehicle],
      facts.airportPickup && 'jemput bandara',
      isAccessible(offering) && 'lansia kursi roda',
      depositIdr && 'dp',
      ...roomsOf(offering).map(({ room }) => `kamar ${room}`),
      ...roomSharings.map((room) => bedsIn[room] === facts.beds && `kamar ${room}`),
      ...stays.flatMap((stay) => [`hotel ${stay.hotelName ?? ''}`, stay.stars && `bintang ${stay.stars}`]),
      ...places.map(
        ({ city, distanceMetres }) =>
          (distanceMetres ?? Infinity) <= NEAR_MOSQUE_METRES &&
          (city === 'madinah' ? 'masjid nabawi' : 'masjid haram kabah'),
      ),
      ...amenities.map((amenity) => amenityWords[amenity]),
      ...languages.map((language) => `${languageWords[language]} ${language}`),
      ...contents,
    ),
    D: stated(description, facts.address, ...inclusions, ...new Set(itinerary.map((day) => day.title))),
  };
}
