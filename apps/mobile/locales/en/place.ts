export const place = {
  myLocation: 'My location',
  useMyLocation: 'Use my location',
  chooseCity: 'Choose a city',
  searchCity: 'Search for a city or regency',
  noCity: 'No town has that name. Try the nearest city, or your regency.',
  openSettings: 'Open settings',
  following: 'Follows this device’s location',
  chosen: 'Chosen by you',
  status: {
    searching: 'Looking for your position…',
    unasked: 'Your position stays on this device.',
    denied: 'Sesafar is not allowed to use your location. Allow it in your settings, or choose a city.',
    unavailable: 'Your position could not be found. Switch location on and try under open sky, or choose a city.',
  },
  lastKnown: 'Last known place: {{name}}',
  elsewhere: 'These times are for {{name}}, and you are somewhere else.',
  zones: { saudi: 'Saudi time', wib: 'WIB', wita: 'WITA', wit: 'WIT', local: 'Local time' },
};
