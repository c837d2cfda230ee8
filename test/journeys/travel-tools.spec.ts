import { expect, expectAccessible, test } from './support';
import { choose, field, press } from './support/controls';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 24.45, longitude: 39.617 } });

test('health, the counter, the converter, emergency info and explore work offline', async ({
  page,
  context,
  open,
  given,
}) => {
  const pilgrim = await given.pilgrim();
  await pilgrim.addTraveller({ name: 'Aminah' });
  await given.document(pilgrim, 'vaccination');
  await open('/umrah/health', pilgrim);
  await expect(page.getByRole('button', { name: 'Siti Rahmawati' })).toContainText('In review');
  await expect(page.getByRole('button', { name: 'Aminah' })).toContainText('No certificate yet');
  await expect(page.getByText('Call 997 or 911')).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Tools');
  await press(page, /^Explore/);
  await expect(page.getByText('Nearest to you first')).toBeVisible();
  await context.setOffline(true);

  const places = page.getByRole('heading', { level: 3 });
  await expect(places.first()).toHaveText('Masjid Quba');
  await expect(page.getByText('1.2 km south', { exact: true })).toBeVisible();
  await choose(page, 'Jeddah');
  await choose(page, 'Airport');
  await expect(places).toHaveText(['King Abdulaziz Airport (JED)']);
  await press(page, 'Back');

  await press(page, /^Emergency info/);
  await expect(page.getByRole('button', { name: 'Call Ambulance, 997' })).toBeVisible();
  await expect(page.getByText('I need a doctor')).toBeVisible();
  await press(page, 'Back');

  await press(page, /^Currency converter/);
  await press(page, 'Use my own rate');
  await field(page, 'Rupiah for 1 riyal').fill('4.400');
  await press(page, 'Save rate');
  await field(page, 'Saudi riyal').fill('37,5');
  await expect(field(page, 'Rupiah')).toHaveValue('165.000');
  await expect(field(page, 'US dollar')).toHaveValue('10.00');
  await field(page, 'Rupiah').fill('445.000');
  for (const key of ['End', 'Backspace']) await field(page, 'Rupiah').press(key);
  await expect(field(page, 'Rupiah')).toHaveValue('44.500');
  await expect(field(page, 'Saudi riyal')).toHaveValue('10.11');
  await press(page, 'Back');

  await press(page, /^Dua counter/);
  const ring = page.getByRole('button', { name: 'Count one' });
  await ring.click({ clickCount: 3 });
  await press(page, 'Undo');
  await choose(page, 'Allāhu akbar');
  await expect(ring).toHaveAccessibleName('Count one. Now 0');
  await choose(page, 'Subḥānallāh');
  await context.setOffline(false);
  await page.reload();
  await expect(ring).toHaveAccessibleName('Count one. Now 2');
  await press(page, 'Reset');
  await press(page, 'Reset the count');
  await expect(ring).toHaveAccessibleName('Count one. Now 0');
});

test('during a trip the lost card is one tap from Home, offline, and can be edited and printed', async ({
  page,
  context,
  open,
  given,
}) => {
  const { pilgrim } = await given.confirmedOrder({
    category: 'hotel',
    city: 'makkah',
    title: 'Dar Ajyad',
    startsInDays: 0,
  });
  const leader = await given.pilgrim({ name: 'Ahmad Fauzi' });
  await pilgrim.joinGroup({ code: (await leader.createGroup({ name: 'Al-Ikhlas', phone: '0500000100' })).joinCode });
  await open('/', pilgrim);
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key), `account.${pilgrim.id}.lost-cards`))
    .toContain('Dar Ajyad');
  await expect(page.getByRole('button', { name: 'I am lost' })).toBeVisible();
  await context.setOffline(true);
  await press(page, 'I am lost');
  await expect(page.getByText('ضللت الطريق')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Dar Ajyad');
  await expect(page.getByRole('button', { name: 'Call Ahmad Fauzi, +966 50 000 0100' })).toBeVisible();

  await press(page, 'Edit card');
  await page.getByRole('checkbox', { name: 'Diabetes' }).click();
  await press(page, 'Save card');
  await expect(page.getByText('مرض السكري')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(false);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Print')]);
  expect(download.suggestedFilename()).toMatch(/Rahmawati\.pdf$/i);
});

test('a leader gathers a group, calls the roll and hands over, and the meeting point stays offline', async ({
  page,
  open,
  openOnAnotherDevice,
  given,
}) => {
  await open('/groups', await given.pilgrim({ name: 'Ahmad Fauzi' }));
  await press(page, 'Start a group');
  await field(page, 'Group name').fill('Al-Ikhlas');
  await field(page, 'Your phone on the trip').fill('0812-0000-0100');
  await press(page, 'Create group');
  const code = await page.getByText(/^[A-Z\d]{4}-[A-Z\d]{4}$/).innerText();

  const member = await openOnAnotherDevice(`/groups?code=${code}`, await given.pilgrim());
  await press(member, 'Join group');
  await press(page, 'Start a roll call');
  await expect(page.getByText('1 of 2 here')).toBeVisible();
  await press(member, "I'm here");
  await expect(page.getByText('2 of 2 here')).toBeVisible();

  await press(page, 'Set meeting point');
  await field(page, 'Place').fill('Gate 79');
  await page.getByLabel('Day', { exact: true }).fill(given.inDays(2));
  await field(page, 'Time').fill('16.30');
  await press(page, 'Send to everyone');
  await expect(member.getByRole('heading', { name: 'Gate 79' })).toBeVisible();
  await member.context().setOffline(true);
  await press(member, 'Back');
  await press(member, /^Al-Ikhlas.*Gate 79.*16:30/);
  await expect(member.getByRole('button', { name: 'Call Ahmad Fauzi' })).toBeVisible();
  await expectAccessible(member);
  await member.context().setOffline(false);

  await press(page, 'Manage Siti Rahmawati');
  await page.getByText('Make leader').click();
  await press(page.getByRole('dialog', { name: 'Hand over to' }), 'Make leader');
  await press(member, 'Manage Ahmad Fauzi');
  await member.getByText('Remove from group').click();
  await press(member.getByRole('dialog', { name: 'Remove Ahmad' }), 'Remove from group');
  await expect(page.getByText('You are not in this group')).toBeVisible();
  await press(member, 'Leave group');
  await press(member, 'Leave');
  await expect(member.getByText('Keep everyone together')).toBeVisible();
});
