export const explore = {
  title: 'Explore',
  summary: 'Places nearby, nearest first',
  city: 'City',
  kind: 'Kind of place',
  kinds: {
    all: 'All',
    holy: 'Holy mosque',
    ziarah: 'Ziarah',
    miqat: 'Miqat',
    museum: 'Museum',
    hospital: 'Hospital',
    transport: 'Airport',
  },
  denied: 'Allow Sesafar to use your location in your settings to measure from where you are.',
  unavailable: 'Your position could not be found. Switch location on and try again.',
  fromYou: 'Nearest to you first',
  fromCentre: 'Measured from {{name}}',
  away: '{{distance}} {{direction}}',
  open: 'Open {{name}} in maps',
  caution:
    'Distances are in a straight line, and pins are approximate. For a miqat follow your guide, and in an emergency call 911.',
};
