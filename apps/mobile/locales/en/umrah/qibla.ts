export const qibla = {
  needed: {
    title: 'Location needed',
    body: 'The qibla depends on where you stand.',
    inMakkah:
      'You chose Makkah, where the qibla changes from street to street. Use your location, or follow the qibla sign in your room.',
  },
  bearing: 'Qibla: {{degrees}}° from north',
  distance: '{{distance}} to the Kaaba',
  points: ['N', 'E', 'S', 'W'],
  right: 'Turn right {{degrees}}°',
  left: 'Turn left {{degrees}}°',
  facing: 'You are facing the qibla',
  hold: 'Hold the phone flat, away from metal and magnets.',
  calibrate: {
    title: 'The compass needs calibrating',
    body: 'Step away from metal, take off a magnetic case, and wave the phone in a figure of eight.',
  },
  still: {
    unavailable: 'No compass on this device',
    waiting: 'Waiting for the compass',
    right: 'The dial does not turn. Face north, then turn {{degrees}}° to the right.',
    left: 'The dial does not turn. Face north, then turn {{degrees}}° to the left.',
  },
  beside: {
    title: 'Face the Kaaba',
    body: 'You are so near that your eyes are better than a compass. If you cannot see it, follow the rows on the floor.',
  },
};
