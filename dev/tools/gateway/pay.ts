import type { Channel } from './charges';
import type { Outcome } from './outcomes';

/** Does what a button on the payment page does, and resolves once the server has had the callbacks. */
export async function payInSandbox(
  paymentUrl: string | undefined,
  outcome: Outcome = 'success',
  method: Channel = 'card',
): Promise<void> {
  if (!paymentUrl) throw new Error('There is no payment page to pay on');
  const response = await fetch(paymentUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ outcome, method }),
  });
  const answer = await response.text();
  if (!response.ok) throw new Error(`The sandbox answered ${response.status}: ${answer}`);
}
