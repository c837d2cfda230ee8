import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { routes } from '@sesafar/contract';
import { devSecrets } from '../../dev/environment';
import type { ChargeReport } from '../../dev/tools/gateway/charges';

/** Posts a callback as the gateway would, and gives the status of the answer. */
export async function postCallback(
  apiUrl: string,
  report: ChargeReport,
  { secret = devSecrets.GATEWAY_WEBHOOK_SECRET, sentAt = new Date() } = {},
) {
  const id = `msg_${randomUUID()}`;
  const body = JSON.stringify({
    type: 'charge.updated',
    data: { ...report, paymentUrl: 'https://gateway.test/pay' },
  });
  const headers = {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
  const response = await fetch(apiUrl + routes.gatewayCallback.path, { method: 'POST', headers, body });
  await response.arrayBuffer();
  return response.status;
}
