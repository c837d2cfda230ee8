import { requestHeaders, toRefusal, type HttpOptions } from '@sesafar/contract';
import { ConnectionError } from '@/lib/connection-error';
import type { UploadOptions } from './types/server-link';

/** The largest file at about 300 kbit/s. */
export const FILE_TIMEOUT_MS = 5 * 60_000;

/** By XMLHttpRequest, because `fetch` reports no progress while it sends. */
export function postForm<Answer>(
  url: string,
  form: FormData,
  { signal, onProgress, ...options }: UploadOptions & HttpOptions,
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.responseType = 'json';
    request.timeout = FILE_TIMEOUT_MS;
    for (const [name, value] of Object.entries(requestHeaders(options))) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(total > 0 ? loaded / total : 0);
    request.ontimeout = () => reject(new ConnectionError('timeout'));
    request.onerror = request.onabort = () => reject(new ConnectionError('offline'));
    request.onload = () => {
      if (request.status < 300 && request.response) resolve(request.response as Answer);
      else reject(toRefusal(request.response));
    };
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
