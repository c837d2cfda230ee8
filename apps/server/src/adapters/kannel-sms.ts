import type { SmsSender } from '../outside';
import { callService } from './call-service';

// UCS-2 holds any script, but only 70 characters in a message where the default alphabet holds 160.
const NEEDS_UCS2 = /[^\n -_a-~]/;
const UCS2_CODING = '2';

/** `sendsmsUrl` carries Kannel's `username`, `password` and `from` in its query. */
export function createKannelSms(sendsmsUrl: string): SmsSender {
  return {
    async send({ to, text }) {
      const url = new URL(sendsmsUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      if (NEEDS_UCS2.test(text)) url.searchParams.set('coding', UCS2_CODING);
      const { ok, status } = await callService('The SMS gateway', url);
      if (!ok) throw new Error(`The SMS gateway answered ${status}`);
    },
  };
}
