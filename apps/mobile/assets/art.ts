import type { Category } from '@sesafar/rules';
import coachDay from './art/coach-day.webp';
import dates from './art/dates.webp';
import flightDusk from './art/flight-dusk.webp';
import kaabaDay from './art/kaaba-day.webp';
import kaabaNight from './art/kaaba-night.webp';
import luggage from './art/luggage.webp';
import mountainDusk from './art/mountain-dusk.webp';
import nabawiDusk from './art/nabawi-dusk.webp';
import roomMakkahDusk from './art/room-makkah-dusk.webp';
import seal from './art/seal.webp';
import skylineDay from './art/skyline-day.webp';
import skylineDusk from './art/skyline-dusk.webp';
import skylineNight from './art/skyline-night.webp';
import visaCream from './art/visa-cream.webp';

/** The app's own illustrations. All but the seal are 3:2. */
export const art = { seal, dates, flightDusk, kaabaDay, kaabaNight, nabawiDusk, skylineDay, skylineDusk, skylineNight };

/** A category's tile, and the picture of an offering that has no photo. */
export const categoryArt: Record<Category, number> = {
  package: kaabaDay,
  visa: visaCream,
  hotel: roomMakkahDusk,
  transport: coachDay,
  guide: mountainDusk,
  extra: luggage,
};
