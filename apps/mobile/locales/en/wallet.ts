export const wallet = {
  title: 'Wallet',
  balance: 'Balance',
  show: 'Show',
  filters: { all: 'All', topup: 'Top-ups', payment: 'Payments', refund: 'Refunds' },
  types: { topup: 'Top-up', payment: 'Payment', refund: 'Refund', payout: 'Paid out to your bank' },
  balanceAfter: 'balance {{amount}}',
  unfinished: {
    title: 'Unfinished top-ups',
    notPaid: 'Not paid yet',
    nothingTaken: 'Nothing was taken',
    resume: 'Continue',
    resumeOf: 'Continue the top-up of {{amount}}',
  },
  empty: {
    all: {
      title: 'No transactions yet',
      body: 'Top up, and pay for an order in one tap. Its refund comes back here at once.',
    },
    filtered: { title: 'None of these yet', body: 'Choose All to see every transaction.' },
  },
  disabled: {
    title: 'The wallet is not enabled',
    body: 'The Sesafar team switches it on for an account. Any balance that you had is safe.',
    action: 'Back to Dashboard',
  },
};
