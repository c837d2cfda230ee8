import { randomBytes } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';
import { expect } from 'vitest';
import { MAX_FILE_BYTES } from '@sesafar/rules';
import type { FileStore } from '../../apps/server/src/outside';

/** What the server asks of any file store. It leaves the store as it found it. */
export async function expectToKeepFiles(store: FileStore) {
  await store.put('a', Buffer.from('first'));
  await store.put('a', Buffer.from('second'));
  expect(await text(await store.get('a'))).toBe('second');

  const rivals = [randomBytes(MAX_FILE_BYTES), randomBytes(MAX_FILE_BYTES)];
  await Promise.all(rivals.map((bytes) => store.put('a', bytes)));
  const kept = await buffer(await store.get('a'));
  expect(rivals.some((bytes) => bytes.equals(kept))).toBe(true);

  await store.remove('a');
  await store.remove('a');
  await expect(store.get('a')).rejects.toMatchObject({ code: expect.stringMatching(/^(ENOENT|NoSuchKey)$/) });
}
