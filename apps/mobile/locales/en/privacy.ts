export const privacy = {
  title: 'Privacy and your data',
  lead: {
    title: 'Your data stays yours',
    body: 'We keep what your bookings need. The app has no advertising and no tracking.',
  },
  stored: {
    title: 'What we store',
    account: {
      title: 'Who you are',
      body: 'Your phone number or e-mail, the devices that you sign in on, and the name, date of birth, gender and nationality of each traveller.',
    },
    documents: {
      title: 'Your documents',
      body: 'Files are encrypted, and a photo loses its location data. One that you replace or delete is erased.',
    },
    orders: {
      title: 'Orders and money',
      body: 'Orders, payments, refunds and wallet history, and a bank account if you give one for a refund. Never a card number.',
    },
    words: {
      title: 'What you write and save',
      body: 'Chats, tickets, reviews, saved items, and the groups that you join.',
    },
    device: {
      title: 'On this device',
      body: 'A copy of your orders, your travel documents and the files that you open, for use offline. Signing out wipes it. Prayer times and qibla use your location on the device only.',
    },
  },
  seen: {
    title: 'Who sees it',
    team: {
      title: 'The Sesafar team',
      body: 'Opens your documents to check them, and your orders to help you. Each opening of a document is recorded.',
    },
    partner: {
      title: 'The partner you book with',
      body: 'Sees your name and notes on the order. From payment until it ends, also each traveller’s typed details and passport number. Never the files.',
    },
    family: {
      title: 'Family you invite',
      body: 'See your orders and schedule. Never your documents, passport numbers, bank details, wallet or chat.',
    },
    group: {
      title: 'A group you join',
      body: 'Sees your name, and a phone number if you give one. Never where you are.',
    },
    everyone: {
      title: 'Everyone else',
      body: 'Only a review that you write, signed with your first name and an initial.',
    },
  },
  choices: 'Your choices',
  download: {
    action: 'Download my data',
    hint: 'All your records in one file. Save the scans from Documents.',
    fileName: 'Sesafar data',
  },
  erase: {
    action: 'Delete my account',
    hint: 'Once no order, refund or balance is open',
    title: 'Delete your account?',
    body: 'Your details, documents, messages and family links are erased, and so are the travellers in your care. Payment records stay, without your name.',
    understood: 'I understand that this cannot be undone',
    tickFirst: 'Tick this first',
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
    notYet: 'It cannot be deleted yet',
    open: {
      order: 'An order is still active.',
      payment: 'We are still checking whether a payment arrived. Try again in a few minutes.',
      topup: 'A top-up is waiting for its payment.',
      refund: 'A refund has not reached you yet.',
      balance: 'Your wallet still holds money. Ask our team to pay it out.',
    },
  },
};
