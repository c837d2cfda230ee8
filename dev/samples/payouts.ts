import { testLogins } from '../logins';
import { companies } from './partners';
import { sampleEmail } from './people';
import { HOUR } from './timeline';
import { cycle, type Story } from './world';

const BANKS = ['Bank Syariah Indonesia', 'Bank Muamalat', 'BCA'];

/** Most partners have been paid once. One has an advance, one a new bank account, and one has named none. */
export const payouts: Story = ({ at, offerings, logins: { admin, partner } }) => {
  const sellers = [...new Set(offerings.map(({ seller }) => seller))].slice(0, -1);
  async function nameAccount(index: number, accountNo = String(7_120_458_300 + 911 * index)): Promise<unknown> {
    const seller = cycle(sellers, index);
    const { companyName } = await seller.getCompany();
    return seller.setBankAccount({ bankName: cycle(BANKS, index), accountNo, accountName: `PT ${companyName}` });
  }

  at(-175, () => admin.updateOperatorSettings({ commissionPercent: 3 }));
  at(-175, async () => admin.setPartnerCommission({ id: (await partner.getCompany()).id, commissionPercent: 2.5 }));
  sellers.forEach((_, index) => at(-175, () => nameAccount(index)));

  at(-24, async () => {
    const due = (await admin.listPayees()).items.filter(({ bankAccount }) => bankAccount);
    for (const [index, { id, payableIdr }] of due.entries()) {
      const amountIdr = index % 2 ? payableIdr : Math.ceil(payableIdr / 2);
      await admin.recordPayout({ id, amountIdr, transferRef: `FT2634${8100 + index}` });
    }
  });
  at(-6, async () => {
    const { id } = await cycle(sellers, 3).getCompany();
    const amountIdr = Math.floor((await admin.getPayee({ id })).mostAdvanceIdr / 2);
    if (amountIdr > 0) await admin.recordPayout({ id, amountIdr, advance: true, transferRef: 'FT27002417' });
  });
  at(-20 * HOUR, () => nameAccount(1, '8850172264'));
};

export const staff: Story = ({ at, offerings, logins: { partner, staff: clerk } }) => {
  at(-90, async () => {
    await clerk.acceptStaffInvitation({ id: (await partner.inviteStaff({ target: testLogins.staff.email })).id });
    await partner.updateCompany({ phone: '021-555-0147' });
  });
  at(-1, () => partner.inviteStaff({ target: sampleEmail('Arif Rahman') }));
  const renamed = offerings.find(({ partner: { companyName } }) => companyName === companies.kafilah.companyName);
  at(-1, async () => renamed?.seller.updateCompany({ companyName: 'Kafilah Brantas Wisata' }));
};
