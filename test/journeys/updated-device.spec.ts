import device from '../releases/1.0.0/device.json' with { type: 'json' };
import facts from '../releases/1.0.0/facts.json' with { type: 'json' };
import { expect, test } from './support';

const [answersKey, savedBefore] = Object.entries(device).find(([name]) => name.endsWith('.queries'))!;
const answersIn = ({ clientState }) => clientState.queries.map(({ queryHash }) => queryHash);

test('all that 1.0.0 saved on a device opens after an update, with the server out of reach', async ({
  page,
  context,
  baseURL,
  errors,
}) => {
  errors.expected.push(/ERR_FAILED/);
  const localStorage = Object.entries(device).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  await context.setStorageState({ cookies: [], origins: [{ origin: baseURL!, localStorage }] });
  await context.route('**', (route) =>
    ['fetch', 'xhr'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await context.routeWebSocket(/socket\.io/, () => undefined);
  await page.clock.setSystemTime(facts.now);

  await page.goto(`/orders/${facts.orders.trip}/voucher`);
  await expect(page.getByText(facts.tripCode)).toBeVisible();
  await expect(page.getByRole('img', { name: /QR/ })).toBeVisible();
  const savedNow = async () =>
    JSON.parse((await page.evaluate((key) => window.localStorage.getItem(key), answersKey))!);
  await expect.poll(async () => (await savedNow()).buster).not.toBe('1.0.0');
  expect(answersIn(await savedNow())).toEqual(expect.arrayContaining(answersIn(savedBefore)));

  await page.goto('/schedule');
  await expect(page.getByText('Jakarta ke Jeddah')).toBeVisible();
  await page.goto(`/orders/${facts.orders.trip}`);
  await expect(page.getByText('Umrah Rajab 9 Hari')).toBeVisible();
});
