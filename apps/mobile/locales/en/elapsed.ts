export const elapsed = {
  today: 'Today',
  yesterday: 'Yesterday',
  minutes: '{{minutes}}\u00a0min',
  hours: '{{hours}}\u00a0h',
  days: '{{days}}\u00a0days',
};
