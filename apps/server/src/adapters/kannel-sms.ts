import { randomInt } from 'node:crypto';
import type { Handover, SmsSender } from '../outside';
import { callService, LateAnswer } from './call-service';
import { splitSms } from './sms-parts';

const codings = { default: '0', ucs2: '2' };
/** Starts the user data header by which a phone joins parts. Their shared reference, their count and a number follow. */
const JOINED = [0x05, 0x00, 0x03];
// From 128 on, a query would spell the reference as two bytes.
const REFERENCES = 128;

/** `sendsmsUrl` carries Kannel's `username`, `password` and `from` in its query. */
export function createKannelSms(sendsmsUrl: string): SmsSender {
  async function submit(fields: Record<string, string>): Promise<Handover> {
    const url = new URL(sendsmsUrl);
    for (const [name, value] of Object.entries(fields)) url.searchParams.set(name, value);
    try {
      const { ok, status } = await callService('The SMS gateway', url);
      if (!ok) throw new Error(`The SMS gateway returned HTTP ${status}`);
      return 'accepted';
    } catch (error) {
      if (error instanceof LateAnswer) return 'unconfirmed';
      throw error;
    }
  }

  return {
    // Unless it is set up otherwise, Kannel cuts a text off after one SMS, so the parts are made here.
    async send({ to, text }) {
      const { alphabet, parts } = splitSms(text);
      const reference = randomInt(REFERENCES);
      const handovers: Handover[] = [];
      for (const [index, part] of parts.entries()) {
        const header = parts.length > 1 && { udh: String.fromCharCode(...JOINED, reference, parts.length, index + 1) };
        handovers.push(await submit({ to, text: part, charset: 'UTF-8', coding: codings[alphabet], ...header }));
      }
      return handovers.includes('unconfirmed') ? 'unconfirmed' : 'accepted';
    },
  };
}
