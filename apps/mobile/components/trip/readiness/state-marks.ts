export const stateMarks = {
  todo: { name: 'alert-circle', tone: 'wrong' },
  waiting: { name: 'time', tone: 'waiting' },
  done: { name: 'checkmark-circle', tone: 'good' },
} as const;
