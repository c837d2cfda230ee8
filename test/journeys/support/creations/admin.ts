import { companyAccount } from '../../../support/payouts';
import { aboutSomeone, also, asAdmin, asPilgrim, form, type Creations } from '../approaches';
import { choose, press } from '../controls';

export const adminCreations: Creations = {
  applyAsPartner: [
    'partners',
    also(
      form(
        asPilgrim('/partner/apply'),
        '',
        { 'Company name': 'Safar Barokah', 'Licence number': 'U.1/2026' },
        'Send application',
      ),
      ({ page }) => choose(page, 'Package'),
    ),
    'Withdraw application',
  ],

  createArticle: [
    'articles',
    form(asAdmin('/admin/content/articles'), 'New article', { Title: 'Packing', Text: 'Light' }, 'Save draft'),
  ],
  addFaqEntry: [
    'faq_entries',
    form(
      asAdmin('/admin/content/faq'),
      'Add a question',
      {
        'Question in Indonesian': 'Koper?',
        'Answer in Indonesian': 'Satu.',
        'Question in English': 'Bags?',
        'Answer in English': 'One.',
      },
      'Save and publish',
    ),
  ],
  addVideo: [
    'videos',
    form(asAdmin('/admin/content/videos'), 'Add video', { Title: 'Sai', 'Video ID': 'sai' }, 'Save'),
  ],
  addEmergencyNumber: [
    'emergency_numbers',
    form(
      asAdmin('/admin/content/numbers'),
      'Add number',
      { Number: '1966', 'Name in Indonesian': 'Layanan', 'Name in English': 'Care' },
      'Save',
    ),
  ],
  payOutWallet: [
    'ledger',
    form(
      aboutSomeone('/admin/wallets'),
      'Pay out',
      { Amount: '250.000', Bank: 'BSI', 'Account number': '7001234567', 'Transfer reference': 'TRX-1' },
      'Record the payout',
    ),
  ],
  recordPayout: [
    'payouts',
    form(
      async (given) => {
        const { partner } = await given.completedOrder();
        await partner.setBankAccount(companyAccount);
        return [`/admin/payouts?id=${partner.partnerId}`, await given.admin()];
      },
      'Record a payout',
      { 'Transfer reference': 'FT-1' },
      'Record the payout',
    ),
  ],
  inviteStaff: [
    'partner_staff',
    form(
      async (given) => ['/partner/company', await given.partner()],
      'Invite staff',
      { 'E-mail or phone': 'clerk@example.test' },
      'Send invitation',
    ),
  ],
  sendBroadcast: [
    'broadcasts',
    also(
      form(asAdmin('/admin/broadcast'), '', { Title: 'New payout day', Message: 'Fridays' }, 'Send now'),
      async ({ page, given }) => {
        await given.partner();
        await choose(page, 'Partners');
        await press(page, 'Review and send');
      },
    ),
  ],
};
