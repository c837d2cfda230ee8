import { createCipheriv, createDecipheriv, hkdfSync, randomBytes, type DecipherGCM } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = NONCE_BYTES + TAG_BYTES;

/** Each stored name has a key of its own, so bytes that were moved under another name do not open. */
function keyFor(secret: string, name: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, 'sesafar files', name, KEY_BYTES));
}

/** Tells one secret from another, and nothing of either. */
export function fingerprintOf(secret: string): string {
  return keyFor(secret, 'fingerprint').toString('base64url');
}

/** Reads the file in pieces, so that the result is its only whole copy in memory. */
export async function encryptFile(secret: string, name: string, path: string): Promise<Buffer> {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(secret, name), nonce);
  const stored = Buffer.alloc(HEADER_BYTES + (await stat(path)).size);
  let filled = HEADER_BYTES;
  for await (const chunk of createReadStream(path)) filled += cipher.update(chunk as Buffer).copy(stored, filled);
  cipher.final();
  Buffer.concat([nonce, cipher.getAuthTag()]).copy(stored);
  return stored;
}

/** Ends in an error if a byte was changed, or the secret is not the one that encrypted it. */
export async function* decrypt(secret: string, name: string, stored: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let start = Buffer.alloc(0);
  let decipher: DecipherGCM | undefined;
  for await (const chunk of stored) {
    if (decipher) {
      yield decipher.update(chunk);
      continue;
    }
    start = Buffer.concat([start, chunk]);
    if (start.length < HEADER_BYTES) continue;
    decipher = createDecipheriv(CIPHER, keyFor(secret, name), start.subarray(0, NONCE_BYTES));
    yield decipher.setAuthTag(start.subarray(NONCE_BYTES, HEADER_BYTES)).update(start.subarray(HEADER_BYTES));
  }
  if (!decipher) throw new Error('A stored file is truncated');
  decipher.final();
}
