export const shell = {
  appName: 'Sesafar',
  timePattern: 'HH:mm',
  chooseDate: 'Choose a date',
  done: 'Done',
  goHome: 'Go to Home',
  notFound: { title: 'Page not found', body: 'The link may be old or mistyped.' },
  otherRole: { title: 'Not for this account', body: 'This page belongs to another kind of account.' },
  crash: {
    title: 'Something went wrong',
    body: 'This screen could not be shown. Your orders and documents are safe.',
    retry: 'Try again',
  },
};
