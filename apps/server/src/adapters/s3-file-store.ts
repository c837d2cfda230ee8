import http from 'node:http';
import https from 'node:https';

import { SECOND_MS } from '@sesafar/rules';
import type { FileStore } from '../outside';
import type { Bucket } from '../settings';

const SILENCE_TIMEOUT_MS = 30 * SECOND_MS;

export async function createS3FileStore({ url, bucket, ...login }: Bucket): Promise<FileStore> {
  // The client is large, so a server that keeps files in a folder never loads it.
  const { Client } = await import('minio');
  const { hostname, port, protocol } = new URL(url);
  const useSSL = protocol === 'https:';

  // The client has no time-out of its own, and two stalled uploads would hold up all the others.
  function request(options: http.RequestOptions, onAnswer: (answer: http.IncomingMessage) => void): http.ClientRequest {
    const call = (useSSL ? https : http).request({ ...options, timeout: SILENCE_TIMEOUT_MS }, onAnswer);
    return call.once('timeout', () => call.destroy(new Error('The S3 request timed out')));
  }

  const client = new Client({
    ...login,
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL,
    transport: { request: request as typeof http.request },
  });
  return {
    put: async (name, bytes) => void (await client.putObject(bucket, name, bytes)),
    get: (name) => client.getObject(bucket, name),
    remove: (name) => client.removeObject(bucket, name),
  };
}
