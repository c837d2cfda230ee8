export const stay = {
  chooseNights: 'Choose your nights',
  chooseDay: 'Choose the day',
  checkIn: 'Check-in',
  checkOut: 'Check-out',
  tapADay: 'Tap a day',
  notChosen: 'Not chosen',
  chosen: 'chosen',
  checkOutOnly: 'check-out only',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  legend: { night: '{{scale}} a night', day: '{{scale}} a day', millions: 'Rp million', thousands: 'Rp thousand' },
  obstacles: {
    tooLong: 'One order holds at most {{most}} nights',
    full: 'The night of {{date}} is full',
    seasonEnds: 'That stay had to end by {{date}}. Later nights are a separate order',
  },
  startedAgain: 'Check-in is now the day that you tapped.',
};
