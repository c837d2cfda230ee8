export const tickets = {
  one: 'Ticket',
  numbered: 'Ticket #{{number}}',
  reply: 'Reply',
  solved: 'Yes, close it',
  states: { open: 'Open', answered: 'Answered', closed: 'Closed' },
  nextStep: {
    open: 'We have your ticket, and will notify you when we reply.',
    answered: 'Did this solve it?',
    closed: 'This ticket is closed. A reply opens it again.',
  },
  form: {
    title: 'New ticket',
    subject: 'Subject',
    order: 'Order',
    noOrder: 'Not about an order',
    body: 'What happened?',
    bodyHint: 'Never write your sign-in code or a bank PIN.',
    attach: 'Add a photo or a PDF',
    submit: 'Send ticket',
  },
};
