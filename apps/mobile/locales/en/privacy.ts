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
      body: 'Your phone number or e-mail, the devices that you sign in on, and the name, date of birth, gender and nationality of each traveller. For a package, also the NIK and other details that you give for the visa.',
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
    crashes: {
      title: 'If the app fails',
      body: 'It tells our own server its version and where in its code it failed. The report holds nothing about you, and nothing that you typed.',
    },
  },
  seen: {
    title: 'Who sees it',
    team: {
      title: 'The Sesafar team',
      body: 'Opens your documents to check them, and your orders and chats with partners to help you. Each opening of a document is recorded.',
    },
    partner: {
      title: 'The partner you book with',
      body: 'Sees your name and notes on the order. From payment until it ends, also each traveller’s typed details and passport number, and your phone number once it has confirmed. It gets a file only if you send it a copy.',
    },
    family: {
      title: 'Family you invite',
      body: 'See your orders and schedule. Never your documents, passport numbers, bank details, wallet or chat.',
    },
    group: {
      title: 'A group you join',
      body: 'Sees your name, and a phone number if you give one. An agency’s leader also sees your room and bus. Never where you are.',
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
  deletion: {
    title: 'How to delete your account',
    lead: {
      title: 'Delete your Sesafar account',
      body: 'You can do it on this page, in any browser, without the app. It cannot be undone.',
    },
    steps: [
      'Sign in with your account’s phone number or e-mail.',
      'Choose “Delete my account”, here or under Dashboard, “Privacy and your data”.',
      'Tick the box, then choose “Delete for good”.',
    ],
    signIn: 'Sign in to delete',
    signedInAs: 'Signed in as {{name}} ({{contact}})',
    downloadFirst: 'Download my data first',
    erased: {
      title: 'What is erased',
      hint: 'As soon as you confirm.',
      points: [
        'Your name, phone number and e-mail, and the details of each traveller in your care.',
        'Passports, visas and other documents, with their files and the copies that you sent to partners here.',
        'Your chats, tickets, notifications, order notes, schedule, saved items and the text of your reviews.',
        'Family links, your place in any group, and bank accounts that you gave for refunds.',
        'The app’s saved data on your devices. Another device wipes it when it next opens Sesafar online.',
      ],
    },
    kept: {
      title: 'What is kept, and why',
      hint: 'Records of money have no end date, because the books must add up.',
      points: [
        'Orders, payments, refunds and wallet history, without your name or contact details.',
        'The stars of your reviews, so that no rating changes.',
        'The log of what our team did on your account, without its notes, so that their work can be checked.',
        'For a partner: the company’s name, licence, offerings, payouts and messages to customers, who need them for their own records.',
        'Backups that were made before the deletion, until they are replaced.',
        'Whatever a partner has already downloaded for your trip, such as a manifest. Ask that partner to erase it.',
      ],
    },
    blocked: {
      title: 'What must be settled first',
      hint: 'So that you lose no money and no seat. If one of these is open, we tell you which.',
      points: [
        'An active order that you booked, paid for or travel on. Finish or cancel it.',
        'A payment, top-up or refund that is still on its way.',
        'Money in your wallet. Ask our team to pay it out.',
        'For a partner: customers’ active orders, and any balance between us.',
      ],
    },
    help: {
      title: 'If you cannot sign in',
      hint: 'If you have lost your number or e-mail, or your account is suspended, contact us. We check that the account is yours, and help you back in to delete it.',
    },
  },
};
