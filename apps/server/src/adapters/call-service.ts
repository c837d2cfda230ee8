import { request } from 'undici';
import { SECOND_MS } from '@sesafar/rules';

const TIMEOUT_MS = 5 * SECOND_MS;

/** The service has the request, or may have, and has not answered in time. */
export class LateAnswer extends Error {}

/** One bounded HTTP call. Its error never quotes the address or the request, which hold passwords and sign-in codes. */
export function callService(
  name: string,
  url: URL | string,
  call: { method?: string; headers?: Record<string, string>; body?: string } = {},
): Promise<{ ok: boolean; status: number; body: string }> {
  return request(url, { ...call, signal: AbortSignal.timeout(TIMEOUT_MS) })
    .then(async ({ statusCode, body }) => ({ ok: statusCode < 300, status: statusCode, body: await body.text() }))
    .catch((error: unknown) => {
      const { name: kind, code } = error as NodeJS.ErrnoException;
      const message = `${name} did not respond (${typeof code === 'string' ? code : kind})`;
      throw kind === 'TimeoutError' ? new LateAnswer(message) : new Error(message);
    });
}
