import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { paymentStates } from '@sesafar/rules';
import type { Charge, PaymentGateway } from '../outside';
import type { Settings } from '../settings';
import { callService } from './call-service';

const charge = z.object({
  reference: z.string(),
  state: z.enum(paymentStates),
  amountIdr: z.int().positive(),
  channel: z.string().max(40).nullable(),
  paymentUrl: z.url({ protocol: /^https?$/ }),
}) satisfies z.ZodType<Charge>;

const callback = z.object({ type: z.literal('charge.updated'), data: charge });
const refund = z.object({ state: z.enum(['sent', 'pending', 'refused']) });
// A bare 404 may come from a proxy or a wrong address, and says nothing about the charge.
const unknownCharge = z.object({ code: z.literal('unknown_charge') });

interface Reply {
  ok: boolean;
  status: number;
  json: unknown;
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function expected<Answer>(schema: z.ZodType<Answer>, { ok, status, json }: Reply): Answer {
  const answer = schema.safeParse(json);
  if (!ok || !answer.success) throw new Error(`The payment gateway sent an unexpected response (${status})`);
  return answer.data;
}

function chargeIfKnown(reply: Reply): Charge | undefined {
  return reply.status === 404 && unknownCharge.safeParse(reply.json).success ? undefined : expected(charge, reply);
}

/** Speaks the protocol of docs/gateway-protocol.md. */
export function createHttpGateway({ url, key, webhookSecret }: Settings['gateway']): PaymentGateway {
  const webhook = new Webhook(webhookSecret);
  const headers = { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' };
  const chargePath = (reference: string): string => `/charges/${encodeURIComponent(reference)}`;

  async function ask(method: string, path: string, fields?: object): Promise<Reply> {
    const reply = await callService('The payment gateway', url + path, {
      method,
      headers,
      body: JSON.stringify(fields),
    });
    return { ...reply, json: readJson(reply.body) };
  }

  return {
    createCharge: async ({ reference, ...fields }) => expected(charge, await ask('PUT', chargePath(reference), fields)),
    readCharge: async (reference) => chargeIfKnown(await ask('GET', chargePath(reference))),
    expireCharge: async (reference) => chargeIfKnown(await ask('POST', `${chargePath(reference)}/expire`, {})),
    refund: async ({ key: refundKey, ...fields }) =>
      expected(refund, await ask('PUT', `/refunds/${encodeURIComponent(refundKey)}`, fields)).state,
    verifyCallback(payload, signedHeaders) {
      try {
        return callback.parse(webhook.verify(payload, signedHeaders)).data;
      } catch {
        return undefined;
      }
    },
  };
}
