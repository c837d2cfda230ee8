import { Router } from 'express';
import { z } from 'zod';
import type { Inbox } from './inbox';

const part = z.object({ to: z.string(), text: z.string(), udh: z.string().default('') });

/** Kannel's `sendsms` call. The parts of a long SMS reach the inbox as one, as they do a phone. */
export function smsGateway(inbox: Inbox): Router {
  const begun = new Map<string, string>();
  return Router().get('/cgi-bin/sendsms', ({ query }, response) => {
    const { to, text, udh } = part.parse(query);
    // The header ends in the count of parts and the number of this one.
    const sms = to + udh.slice(0, -1);
    const soFar = (begun.get(sms) ?? '') + text;
    begun.delete(sms);
    if (udh.at(-1) === udh.at(-2)) inbox.add({ to, text: soFar });
    else begun.set(sms, soFar);
    response.status(202).type('text').send('0: Accepted for delivery');
  });
}
