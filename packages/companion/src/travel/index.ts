export type { Saying } from './dhikr';
export type { SightedLandmark, Surroundings } from './explore';
export type { Advice } from './health';
export { landmarkKinds } from './landmark';

export type TravelGuide = typeof import('./guide');

export function loadTravelGuide(): Promise<TravelGuide> {
  return import('./guide');
}

/** These always show, whatever the operator has entered. */
export const builtInEmergencyNumbers = [
  { number: '911', name: { id: 'Semua keadaan darurat', en: 'All emergencies' }, urgent: true },
  { number: '997', name: { id: 'Ambulans', en: 'Ambulance' }, urgent: true },
];
