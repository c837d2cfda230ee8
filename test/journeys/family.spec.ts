import { expect, test } from './support';
import { choose, field, press } from './support/controls';

test('a son who is invited and may book pays for his mother, until she ends the link', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const { offering } = await given.offering({ title: 'Umrah Muharram' });
  const [mother, son] = [await given.pilgrim({ name: 'Sumarni Karto' }), await given.pilgrim({ name: 'Ahmad Fauzi' })];
  const [hers, his] = await Promise.all([open('/family', mother), openOnAnotherDevice('/', son)]);

  await press(hers, 'Invite family');
  await field(hers, 'Phone number or e-mail').fill(` ${son.email.toUpperCase()} `);
  await hers.getByRole('switch', { name: 'May book for you' }).click();
  await press(hers, 'Send invitation');
  await press(his, 'Accept');
  await expect(hers.getByText('Ahmad Fauzi')).toBeVisible();

  await his.goto(`/offerings/${offering.id}`);
  await press(his, 'Book');
  await choose(his, 'Sumarni Karto');
  await expect(his.getByRole('checkbox', { name: /Sumarni Karto/ })).toBeChecked();
  await press(his, /pay$/);
  await press(his, 'Pay Rp 1.000.000');
  await press(his, 'Track this order');
  const timeline = his.getByRole('list', { name: 'Timeline' });
  await expect(timeline).toContainText('Booked by you');
  expect((await mother.listOrders()).items).toMatchObject([{ status: 'paid', travellerIds: [mother.id] }]);

  await press(hers, 'End link');
  await press(hers.getByRole('dialog'), 'End link');
  await expect(timeline).toBeHidden();
});
