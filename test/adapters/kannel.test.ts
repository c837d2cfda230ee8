import net from 'node:net';
import { createInterface } from 'node:readline';
import { afterAll, expect, test } from 'vitest';
import { createKannelSms } from '../../apps/server/src/adapters/kannel-sms';
import { testStack } from '../api/test-stack';
import { setting } from './peer-settings';

const smsUrl = new URL(setting('SMS_URL'));
const { guest } = await testStack({ env: { SMS_URL: smsUrl.href } });

// Kannel's fake SMS centre writes a line for each message to whoever connects: sender, receiver, coding and content.
const centre = net.connect(Number(setting('FAKE_SMSC_PORT')), smsUrl.hostname);
const lines = createInterface(centre)[Symbol.asyncIterator]();
afterAll(() => void centre.destroy());

function bytesOf(escaped: string) {
  const bytes = escaped.replaceAll('+', ' ').replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1');
}
const fromUcs2 = (bytes: Buffer) => bytes.swap16().toString('utf16le');

async function nextSms() {
  const [from, to, coding, ...words] = (await lines.next()).value.split(' ');
  return { from, to, text: coding === 'text' ? words.join(' ') : fromUcs2(bytesOf(words[0])) };
}

/** Joins the parts of the next SMS by their headers, as a phone does. */
async function nextLongSms() {
  const parts: Buffer[] = [];
  for (let [received, count] = [0, 1]; received < count; received++) {
    const [, header, data] = / udh (\S+) data (\S+)$/.exec((await lines.next()).value) ?? expect.fail('It was cut off');
    const [total, number] = bytesOf(header!).subarray(-2);
    count = total!;
    parts[number! - 1] = bytesOf(data!);
  }
  return Buffer.concat(parts);
}

test.each([
  ['Latin', 'Pesanan Anda dikonfirmasi. ', String],
  ['Arabic', 'Pesanan فندق مكة dikonfirmasi. ', fromUcs2],
])('a notice of 190 %s characters arrives with its link', async (_script, sentence, decode) => {
  const text = '\nhttps://sesafar.example/orders/01a2f33c-6b87-71ea-99e0-e3ad3e593f5a'.padStart(190, sentence);
  await createKannelSms(smsUrl.href).send({ to: '+6281234567890', text });
  expect(decode(await nextLongSms())).toBe(text);
});

test('a phone signs in with the code that Kannel delivered', async () => {
  await guest.requestCode({ phone: '0812-3456-7890' });
  const { from, to, text } = await nextSms();

  expect({ from, to }).toEqual({ from: 'Sesafar', to: '+6281234567890' });
  expect((await guest.verifyCode({ target: to, code: /\d{6}/.exec(text)![0] })).user.phone).toBe(to);
});

test.each(['Rp 1.250.000 & 100% +1 a=b', 'Selamat datang di مكة'])('"%s" arrives as written', async (text) => {
  const sms = { to: '+966501234567', text };
  await createKannelSms(smsUrl.href).send(sms);
  expect(await nextSms()).toMatchObject(sms);
});

test('a wrong password is a failure', async () => {
  const wrong = new URL(smsUrl);
  wrong.searchParams.set('password', 'wrong');
  await expect(createKannelSms(wrong.href).send({ to: '+6281234567890', text: 'Halo' })).rejects.toThrow('403');
});
