export const shell = {
  appName: 'Sesafar',
  timePattern: 'HH:mm',
  chooseDate: 'Choose a date',
  done: 'Done',
  goHome: 'Go to Home',
  notFound: { title: 'Page not found', body: 'The link may be old or mistyped.' },
  otherRole: { title: 'Not for this account', body: 'This page belongs to another kind of account.' },
  update: {
    title: 'Time to update Sesafar',
    body: 'Booking, paying and chat need the latest version. Your account, orders and documents are safe, and anything unsent will go after the update.',
    stores: { android: 'Google Play', ios: 'the App Store' },
    openStore: 'Update on {{store}}',
    findIn: 'Open {{store}}, search for Sesafar and tap Update.',
    reload: 'Reload to update',
    stillOpen: 'On your trip right now?',
    stillOpenHint: 'These open from this device, with no update and no internet.',
  },
  crash: {
    title: 'Something went wrong',
    body: 'This screen could not be shown. Your orders and documents are safe.',
    retry: 'Try again',
  },
};
