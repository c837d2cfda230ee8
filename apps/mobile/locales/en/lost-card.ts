export const lostCard = {
  title: 'I am lost',
  summary: 'A card in Arabic to show to anyone',
  whose: 'Whose card',
  how: 'Stay where you are, and show this to an officer or a shopkeeper.',
  incomplete: 'Add a hotel or a phone number, so that someone can help.',
  edit: 'Edit card',
  print: 'Print',
  save: 'Save card',
  refill: 'Fill in from my bookings and group',
  conditions: 'Medical conditions',
  conditionsHint: 'These show in Arabic too.',
  privacy: 'What you type is kept on this device only. Printing sends it to Sesafar, which keeps no copy.',
};
