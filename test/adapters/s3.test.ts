import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { Client } from 'minio';
import { afterAll, expect, test } from 'vitest';
import { createS3FileStore } from '../../apps/server/src/adapters/s3-file-store';
import { openAccount } from '../../dev/accounts';
import { startStack } from '../../dev/stack';
import { testStack } from '../api/test-stack';
import { expectToKeepFiles } from '../support/file-stores';
import { passportPdf } from '../support/pdfs';
import { setting } from './peer-settings';

const [url, bucket] = [new URL(setting('S3_URL')), `sesafar-test-${randomUUID()}`];
const login = { accessKey: setting('S3_ACCESS_KEY'), secretKey: setting('S3_SECRET_KEY'), region: 'us-east-1' };
const env = {
  FILES_DIR: '',
  S3_URL: url.origin,
  S3_BUCKET: bucket,
  S3_ACCESS_KEY: login.accessKey,
  S3_SECRET_KEY: login.secretKey,
};

const s3 = new Client({ ...login, endPoint: url.hostname, port: Number(url.port), useSSL: url.protocol === 'https:' });
await s3.makeBucket(bucket);
afterAll(() => s3.removeBucket(bucket));
const { stack, given } = await testStack({ env });

test('the S3 store keeps, replaces and removes a file', async () =>
  expectToKeepFiles(await createS3FileStore({ url: url.origin, bucket, ...login })));

test('a document sent to one server opens on another, lies encrypted in the bucket, and leaves it when deleted', async () => {
  const [pilgrim, scan] = [await given.pilgrim(), await passportPdf()];
  const { fileKey } = await pilgrim.uploadFile({ file: new File([scan], 'visa.pdf') });
  const { id } = await pilgrim.addDocument({ type: 'visa', fileKey });

  const other = await startStack({ databaseUrl: stack.databaseUrl, env });
  const file = await (await openAccount(other, pilgrim.email)).getFile({ key: fileKey }).finally(other.close);
  expect(Buffer.from(await file.arrayBuffer())).toEqual(scan);
  expect(await text(await s3.getObject(bucket, fileKey))).not.toContain('C1234567');

  await pilgrim.deleteDocument({ id });
  await expect.poll(() => s3.listObjectsV2(bucket).toArray()).toEqual([]);
});

test('a wrong key stops the server from starting', async () => {
  await expect(startStack({ databaseUrl: stack.databaseUrl, env: { ...env, S3_SECRET_KEY: 'wrong' } })).rejects.toThrow(
    /^Files cannot be stored.*signature/,
  );
});
