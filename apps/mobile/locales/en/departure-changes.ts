export const departureChanges = {
  reason: 'Reason',
  reasonHint: 'Each pilgrim reads this.',
  unchanged: 'The dates are the same, so nothing was changed',
  move: {
    action: 'Move dates',
    whole: 'Move the departure',
    now: 'It is now {{dates}}. Every order on it moves, with its voucher, schedule and due dates.',
    send: 'Move the departure',
    done: 'Moved to {{dates}}',
  },
  revise: {
    stays: 'Change hotels',
    itinerary: 'Change itinerary',
    intro: 'This changes only this departure. The offering and its other dates stay as they are.',
    send: 'Save and tell pilgrims',
    done: 'Saved for this departure',
  },
  cannot: {
    shorter: 'These dates make the trip shorter, which only the Sesafar team can do. Ask them in the Help Center.',
    too_soon: 'Only the Sesafar team can bring a trip forward to under 7 days ahead. Ask them in the Help Center.',
    started: 'The trip has started, so only its last day can move.',
    dates_taken: 'This offering already has a departure on these dates.',
  },
  impact: {
    people_one: '{{count, number}} person is affected',
    people_other: '{{count, number}} people are affected',
    moved_one:
      'The pilgrim of {{count, number}} order is told, and can cancel with no fee for 7 days or until it leaves.',
    moved_other:
      'The pilgrims of {{count, number}} orders are told, and can cancel with no fee for 7 days or until it leaves.',
    revised_one: 'The pilgrim of {{count, number}} order is told, and sees what was promised beside what now stands.',
    revised_other:
      'The pilgrims of {{count, number}} orders are told, and see what was promised beside what now stands.',
    office_one: 'Tell the {{count, number}} office pilgrim yourself.',
    office_other: 'Tell the {{count, number}} office pilgrims yourself.',
    who: 'Show who',
    allLast: 'Every passport and certificate with a known expiry lasts for these dates.',
    failing_one: '{{count, number}} document would expire too soon.',
    failing_other: '{{count, number}} documents would expire too soon.',
    mustLast: '{{document}} must be valid until {{date}}',
    already: 'too short already',
  },
  history: {
    title: 'Changes',
    none: 'Its dates, hotels and itinerary have not been changed.',
    moved: 'Moved from {{from}} to {{to}}',
    revised: 'Hotels or itinerary changed',
    team: 'The Sesafar team',
  },
};
