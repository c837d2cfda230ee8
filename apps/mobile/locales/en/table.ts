export const table = {
  choose: 'Choose {{name}}',
  chooseAll: 'Choose all',
  chosen: '{{count, number}} chosen',
  withChosen: 'With those chosen',
  clear: 'Clear',
  rows: '{{from, number}}–{{to, number}}',
  rowsOf: '{{from, number}}–{{to, number}} of {{total, number}}',
  previous: 'Previous page',
  next: 'Next page',
};
