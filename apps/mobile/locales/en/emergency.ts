export const emergency = {
  title: 'Emergency info',
  summary: 'Numbers, and words to show',
  numbers: 'Emergency numbers',
  where: 'In Saudi Arabia. Tap to call.',
  call: 'Call {{name}}, {{number}}',
  cannotCall: 'This device cannot call. Dial {{number}} on a phone.',
  phrases: 'Show these words',
  whatIf: 'What to do',
};
