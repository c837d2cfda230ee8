export const elapsed = {
  today: 'Today',
  yesterday: 'Yesterday',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  days: '{{days}} days',
};
