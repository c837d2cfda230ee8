import { categoryFacts, invalidField, type OfferingDetails } from '@sesafar/contract';
import { categoryUnits, distanceMetres, mosqueOf, type Category } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import type { Transaction } from '../../transaction';
import { attachPicture, discardFiles } from '../files/attach-file';
import type { OfferingRow } from './relist';

type Gallery = Pick<OfferingRow, 'photos' | 'placeholders'>;

// Jeddah's far edge is 110 km from the Kaaba. Latitude and longitude the wrong way round land in Greece.
const MAX_METRES_FROM_MOSQUE = 500_000;

export function refuseIfOfAnotherCategory(category: Category, { unit, facts = {} }: Partial<OfferingDetails>): void {
  const units = categoryUnits[category];
  if (unit && !units.includes(unit))
    throw invalidField('unit', `In the category ${category} a price is per ${units.join(' or ')}`);
  const foreign = Object.entries(facts).find(
    ([name, value]) => value !== undefined && !(name in categoryFacts[category].shape),
  );
  if (foreign) throw invalidField(`facts.${foreign[0]}`, `Not a fact of the category ${category}`);
}

type Place = Pick<OfferingDetails, 'city' | 'lat' | 'lng'>;

function measure({ city, lat = null, lng = null }: Place, path = ''): number | null {
  if (lat === null && lng === null) return null;
  if (lat === null || lng === null)
    throw invalidField(path + (lat === null ? 'lat' : 'lng'), 'A position needs both lat and lng');
  const metres = Math.round(distanceMetres({ lat, lng }, mosqueOf(city)));
  if (metres > MAX_METRES_FROM_MOSQUE)
    throw invalidField(`${path}lat`, 'This position is far from the city. Are lat and lng swapped?');
  return metres;
}

/** Refuses a position that must be a slip, the offering's own or one of its hotels'. */
export function distanceToMosque(offering: Place & Pick<OfferingDetails, 'facts'>): number | null {
  offering.facts?.stays?.forEach((stay, index) => measure(stay, `facts.stays.${index}.`));
  return measure(offering);
}

/** Attaches the photos that are new, and discards those that were left out. */
export async function arrangePhotos(
  tx: Transaction,
  partner: Viewer,
  before: Gallery,
  photos = before.photos,
): Promise<Gallery> {
  const placeholders = [];
  for (const key of photos) {
    const kept = before.placeholders[before.photos.indexOf(key)];
    placeholders.push(
      kept ?? (await attachPicture(tx, { key, ownerId: partner.id, purpose: 'offering_photo', field: 'photos' })),
    );
  }
  await discardFiles(
    tx,
    before.photos.filter((key) => !photos.includes(key)),
  );
  return { photos, placeholders };
}
