import { SECOND_MS } from '@sesafar/rules';

const TIMEOUT_MS = 5 * SECOND_MS;

/** One bounded HTTP call. Its error never quotes the address or the request, which hold passwords and sign-in codes. */
export function callService(
  name: string,
  url: URL | string,
  request: RequestInit = {},
): Promise<{ ok: boolean; status: number; body: string }> {
  return fetch(url, { ...request, redirect: 'manual', signal: AbortSignal.timeout(TIMEOUT_MS) })
    .then(async (response) => ({ ok: response.ok, status: response.status, body: await response.text() }))
    .catch((error: unknown) => {
      const { name: kind, cause } = error as Error & { cause?: { code?: string } };
      throw new Error(`${name} did not answer (${cause?.code ?? kind})`);
    });
}
