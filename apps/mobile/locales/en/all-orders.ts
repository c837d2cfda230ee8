export const allOrders = {
  search: 'Code, name, phone or e-mail',
  status: 'Status',
  anyStatus: 'Any status',
  active: 'All active',
  views: {
    cancel_requests: 'Asked to cancel',
    document_trouble: 'Documents',
    overdue: 'Overdue',
    suspended_partner: 'Suspended partner',
  },
  hints: {
    cancel_requests:
      'Oldest first. Cancel the order and set the refund according to its policy, or decline the request.',
    document_trouble:
      'A document was rejected or deleted after checkout. The order leaves this list once a new one is uploaded.',
    overdue: 'Their last day has passed, and the partner has not completed them.',
    suspended_partner: 'Their partner cannot act on them. See each one through, or cancel it with a refund.',
  },
  nothingWaits: { title: 'No orders need attention', body: 'New ones appear here as they come in.' },
  empty: { title: 'No orders here', body: 'Orders appear as pilgrims check out.' },

  pilgrim: 'Pilgrim’s account',
  partner: 'Partner’s record',
  export: {
    action: 'Export',
    title: 'Export orders',
    body: 'An .xlsx file of up to {{limit, number}} orders placed on these days (WIB). The list’s search and filters apply.',
    from: 'From',
    to: 'To',
    confirm: 'Download',
  },
  refunds: {
    one: 'Refund',
    views: { to_transfer: 'To transfer', stuck: 'Stuck', needs_account: 'No account yet', stray: 'Stray payments' },
    hints: {
      to_transfer: 'The gateway could not send these back. Transfer each one from the bank, then record it here.',
      stuck: 'The gateway has not sent these for over a day. It is still asked every minute.',
      needs_account: 'These payers have been asked for a bank account, and have not given one.',
      stray:
        'Money that came late, twice or in the wrong amount. It is refunded automatically unless the gateway refuses.',
    },
    empty: { title: 'No refunds here', body: 'New ones appear here as they come in.' },

    forOrder: 'For a cancelled or rejected order',
    sendTo: 'Transfer details',
    amount: 'Amount',
    copy: 'Copy: {{what}}',
    copied: 'Copied',
    changed: {
      title: 'The payer has changed the account',
      body: 'If you have already sent the money to the one below, talk to the payer before you record anything.',
      action: 'Show the new account',
    },
    suspended: 'The payer’s account is suspended. Make sure that the bank account is theirs.',
    gatewayReference: 'Payment reference',
    takeOver: {
      action: 'Transfer by hand',
      title: 'Transfer by hand?',
      body: 'First have the payment provider confirm that it has not sent the money and never will, or the payer gets it twice. We then stop asking the gateway, and ask the payer for a bank account.',
      confirm: 'Stop asking the gateway',
      done: 'The payer has been asked for a bank account',
    },
    enterAccount: 'Enter their account',
    enterCaution: 'Enter only an account that you know to be the payer’s. They are told of it.',
    record: 'Record the transfer',
    recordBody: 'Record it only once the bank has sent {{amount}}. The payer is told at once.',
    reference: 'Transfer reference',
    recorded: 'Transfer recorded',
  },
};
