import { Router, type Response } from 'express';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { routes } from '@sesafar/contract';
import { languages, SECOND_MS } from '@sesafar/rules';
import type { Charge } from '../../../apps/server/src/outside';
import { devSecrets } from '../../environment';
import { paymentPage } from '../pages/payment-page';
import { channels, reportOf, type Callback, type Charges, type ChargeReport } from './charges';
import { applyOutcome, applyRefund, outcomes } from './outcomes';

const CALLBACK_TIMEOUT_MS = 30 * SECOND_MS;

const amountIdr = z.int().positive();
const newCharge = z.object({ amountIdr, description: z.string(), expiresAt: z.iso.datetime(), returnUrl: z.url() });
const newRefund = z.object({ reference: z.string(), amountIdr });
const choice = z.object({ outcome: z.enum(outcomes), method: z.enum(channels).default('card') });
const language = z.enum(languages).catch(languages[0]);

/** A payment gateway that moves no money: docs/gateway-protocol.md under /gateway, and the payer's page under /pay. */
export function gatewaySandbox(charges: Charges, addresses: { own: string; api: () => string }): Router {
  const webhook = new Webhook(devSecrets.GATEWAY_WEBHOOK_SECRET);

  function present(charge: ChargeReport): Charge {
    return { ...reportOf(charge), paymentUrl: `${addresses.own}/pay/${encodeURIComponent(charge.reference)}` };
  }

  function answer(response: Response, charge: ChargeReport | undefined): void {
    if (charge) response.json(present(charge));
    else response.status(404).json({ code: 'unknown_charge' });
  }

  async function send({ id, report }: Callback): Promise<void> {
    const now = new Date();
    const body = JSON.stringify({ type: 'charge.updated', timestamp: now, data: present(report) });
    const headers = {
      'Content-Type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(now.getTime() / SECOND_MS)),
      'webhook-signature': webhook.sign(id, now, body),
    };
    const request = { method: 'POST', headers, body, signal: AbortSignal.timeout(CALLBACK_TIMEOUT_MS) };
    // A callback that gets lost stays lost: the server has to find out by asking.
    await fetch(addresses.api() + routes.gatewayCallback.path, request)
      .then((reply) => reply.text())
      .catch(() => undefined);
  }

  const router = Router();
  router.use('/gateway', (request, response, next) => {
    if (request.get('Authorization') === `Bearer ${devSecrets.GATEWAY_KEY}`) next();
    else response.status(401).json({ code: 'unauthorized' });
  });
  router.put('/gateway/charges/:reference', async ({ params: { reference }, body }, response) => {
    await charges.add({
      ...newCharge.parse(body),
      reference,
      state: 'open',
      channel: null,
      callbacks: [],
      refunds: [],
    });
    answer(response, await charges.read(reference));
  });
  router.get('/gateway/charges/:reference', async ({ params }, response) => {
    answer(response, await charges.read(params.reference));
  });
  router.post('/gateway/charges/:reference/expire', async ({ params }, response) => {
    const ended = await charges.edit(params.reference, (charge) => {
      if (charge.state === 'open') charge.state = 'expired';
      return charge;
    });
    answer(response, ended);
  });
  router.put('/gateway/refunds/:key', async ({ params, body }, response) => {
    const refund = newRefund.parse(body);
    const state = await charges.edit(refund.reference, (charge) => applyRefund(charge, params.key, refund.amountIdr));
    response.json({ state: state ?? 'refused' });
  });

  router.get('/pay/:reference', async (request, response) => {
    const charge = await charges.read(request.params.reference);
    const spoken = language.parse(request.query.lang ?? request.acceptsLanguages(...languages));
    response.status(charge ? 200 : 404).send(paymentPage(charge, spoken));
  });
  router.post('/pay/:reference', async (request, response) => {
    const { outcome, method } = choice.parse(request.body);
    const result = await charges.edit(request.params.reference, (charge) => ({
      charge,
      callbacks: applyOutcome(charge, outcome, method),
    }));
    for (const callback of result?.callbacks ?? []) await send(callback);
    if (result && request.is('urlencoded')) response.redirect(303, result.charge.returnUrl);
    else answer(response, result?.charge);
  });
  return router;
}
