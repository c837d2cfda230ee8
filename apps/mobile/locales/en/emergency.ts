export const emergency = {
  title: 'Emergency info',
  summary: 'Numbers to call and phrases to show',
  numbers: 'Emergency numbers',
  where: 'In Saudi Arabia. Tap to call.',
  call: 'Call {{name}}, {{number}}',
  cannotCall: 'This device cannot make calls. Dial {{number}} on a phone.',
  phrases: 'Phrases to show',
  whatIf: 'What to do',
};
