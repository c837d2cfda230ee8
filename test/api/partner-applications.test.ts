import { expect, test } from 'vitest';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { stack, given, guest } = await testStack();
const company = { companyName: 'Griya Safa', licenseNo: 'CR 4031', category: 'hotel' } as const;
const application = { companyName: ' Bukit  Safa Tour ', licenseNo: 'U.412/2025', category: 'hotel' } as const;
const draft = { title: 'Kamar', description: '', city: 'makkah' as const, priceIdr: 1, requiredDocs: [], slots: [] };

async function anApplicant() {
  const applicant = await given.pilgrim();
  return { applicant, id: (await applicant.applyAsPartner(company)).id, admin: await given.admin() };
}

test('an applicant is pending, with no page and no offerings, until an admin approves', async () => {
  const [applicant, admin] = [await given.pilgrim(), await given.admin()];
  const { id, ...applied } = await applicant.applyAsPartner(application);
  expect(applied).toMatchObject({
    companyName: 'Bukit Safa Tour',
    state: 'pending',
    verified: false,
    userId: applicant.id,
  });
  expect(await applicant.getMe()).toMatchObject({ role: 'partner', status: 'pending' });
  expect(await tally([applicant.createOffering(draft), applicant.approvePartner({ id })])).toEqual({
    '403 forbidden': 2,
  });
  expect(await outcomeOf(guest.getPartnerPage({ id }))).toBe('404 not_found');

  expect(await tally(times(3, () => admin.approvePartner({ id })))).toEqual({ ok: 3 });
  expect(await applicant.getPartnerApplication()).toMatchObject({ state: 'approved', verified: true });
  expect((await applicant.listNotifications()).items).toMatchObject([
    { title: 'Your partner application is approved' },
  ]);
  expect(await applicant.createOffering(draft)).toMatchObject({
    status: 'draft',
    category: 'hotel',
    unit: 'room',
    partnerId: id,
  });
  const page = await guest.getPartnerPage({ id });
  expect(page).toMatchObject({ licenseNo: 'U.412/2025', verifiedAt: expect.any(String), completedOrders: 0 });
  expect(page).not.toHaveProperty('userId');
});

test('an application sent again with its key is the same one, and a second one is refused', async () => {
  const applicant = await given.pilgrim();
  const first = await applicant.applyAsPartner(application, { idempotencyKey: 'once' });
  expect(await applicant.applyAsPartner(application, { idempotencyKey: 'once' })).toEqual(first);
  expect(await outcomeOf(applicant.applyAsPartner({ ...application, category: 'visa' }))).toBe('409 already_decided');
});

test('neither an admin nor a pilgrim with an open order can apply', async () => {
  expect(await outcomeOf((await given.admin()).applyAsPartner(application))).toBe('403 forbidden');
  expect(await outcomeOf((await given.order()).pilgrim.applyAsPartner(application))).toBe('409 account_in_use');
});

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
