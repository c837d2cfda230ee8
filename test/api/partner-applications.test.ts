import { expect, test } from 'vitest';
import { outcomeOf, testStack } from './test-stack';

const { stack, given } = await testStack();
const company = { companyName: 'Griya Safa', licenseNo: 'CR 4031', category: 'hotel' } as const;

async function anApplicant() {
  const applicant = await given.pilgrim();
  return { applicant, id: (await applicant.applyAsPartner(company)).id, admin: await given.admin() };
}

test('a refused applicant is told why, is a pilgrim again and can apply anew', async () => {
  const { applicant, id, admin } = await anApplicant();
  expect(await outcomeOf(admin.refusePartner({ id, note: ' ' }))).toBe('400 invalid_request');
  await admin.refusePartner({ id, note: 'The licence has expired' });
  await admin.refusePartner({ id, note: 'The licence has expired' });

  expect(await applicant.getMe()).toMatchObject({ role: 'pilgrim', status: 'active' });
  expect(await applicant.getPartnerApplication()).toMatchObject({ state: 'refused', note: 'The licence has expired' });
  expect((await applicant.listNotifications({})).items).toMatchObject([
    { target: '/partner/apply', body: expect.stringContaining('The licence has expired') },
  ]);
  await expect
    .poll(() => stack.inbox.list(applicant.email)[0]?.text, { timeout: 15_000 })
    .toContain('The licence has expired');

  await applicant.applyAsPartner({ ...company, licenseNo: 'CR 5000' });
  expect(await admin.approvePartner({ id })).toMatchObject({ verified: true, licenseNo: 'CR 5000' });
});

test('a withdrawn application cannot be approved, and its account books again', async () => {
  const { applicant, id, admin } = await anApplicant();
  await applicant.withdrawApplication();
  expect(await outcomeOf(admin.approvePartner({ id }))).toBe('409 already_decided');
  expect((await given.order({ pilgrim: applicant })).order.status).toBe('awaiting_payment');
});

test('an approved partner is neither refused nor withdrawn', async () => {
  const partner = await given.partner();
  expect(await outcomeOf(partner.withdrawApplication())).toBe('409 already_decided');
  expect(await outcomeOf((await given.admin()).refusePartner({ id: partner.partnerId, note: 'No' }))).toBe(
    '409 already_decided',
  );
});

test('refusing a suspended applicant does not lift the suspension', async () => {
  const { applicant, id, admin } = await anApplicant();
  await admin.updateUser({ id: applicant.id, status: 'suspended' });
  await admin.refusePartner({ id, note: 'Forged licence' });
  expect(await outcomeOf(applicant.getMe())).toBe('403 account_suspended');
});

test('approving a suspended partner restores them', async () => {
  const [partner, admin] = [await given.partner(), await given.admin()];
  await admin.suspendPartner({ id: partner.partnerId });
  expect(await admin.approvePartner({ id: partner.partnerId })).toMatchObject({ state: 'approved', verified: true });
  expect((await partner.getMe()).status).toBe('active');
});
