import { also, asPilgrim, form, type Creations } from '../approaches';

const flight = form(
  asPilgrim('/schedule'),
  'Add a flight or a plan of your own',
  { Route: 'Jakarta to Jeddah' },
  'Save',
);

export const tripCreations: Creations = {
  addTripEntry: ['trip_entries', also(flight, ({ page }) => page.getByLabel('Takes off on').fill('2057-02-09'))],
};
