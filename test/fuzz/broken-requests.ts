import { gzipSync } from 'node:zlib';

export interface RawRequest {
  path: string;
  headers?: Record<string, string>;
  body?: string | Buffer | FormData;
}

const DEPTH = 40_000;
const zipBomb = gzipSync(Buffer.alloc(50 * 2 ** 20, ' '));
const multipart = { 'Content-Type': 'multipart/form-data; boundary=x' };
const part = (disposition: string) => `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n%PDF-1.7\r\n`;
const filePart = part('name="file"; filename="a.pdf"');

/** Each spoils a valid request below the level of its fields. */
export const spoilers: Record<string, (valid: RawRequest) => Partial<RawRequest>> = {
  'no body': () => ({ body: undefined }),
  'half a body': () => ({ body: '{"id":' }),
  'a list for a body': () => ({ body: '[1]' }),
  'null for a body': () => ({ body: 'null' }),
  'bytes that are not UTF-8': () => ({ body: Buffer.from('{"name":"\xff\xc0"}', 'latin1') }),
  'deep lists': () => ({ body: `{"id":${'['.repeat(DEPTH)}${']'.repeat(DEPTH)}}` }),
  'deep objects': () => ({ body: `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}` }),
  'a prototype': () => ({ body: '{"__proto__":{"role":"admin"},"constructor":{"prototype":1}}' }),
  'an oversized body': () => ({ body: JSON.stringify({ text: 'a'.repeat(300_000) }) }),
  'a zip bomb': () => ({ body: zipBomb, headers: { 'Content-Encoding': 'gzip' } }),
  'a false encoding': () => ({ headers: { 'Content-Encoding': 'br' } }),
  'an unknown character set': () => ({ headers: { 'Content-Type': 'application/json; charset=x' } }),
  'a broken content type': () => ({ headers: { 'Content-Type': ';;/=' } }),
  'broken preferences': () => ({ headers: { Accept: ';q=', 'Accept-Language': '*;q=0,;;' } }),
  'an odd idempotency key': () => ({ headers: { 'Idempotency-Key': "\xff'\\".repeat(60) } }),
  'a long idempotency key': () => ({ headers: { 'Idempotency-Key': 'k'.repeat(5000) } }),
  'a broken token': () => ({ headers: { Authorization: 'Bearer e30.e30.' } }),
  'a broken escape': ({ path }) => ({ path: `${path}%E0%A4%A` }),
  'repeated parameters': ({ path }) => ({ path: `${path.split('?')[0]}?limit=1&limit=2&q=a&q=b&cursor[a]=1` }),
  'multipart with no boundary': () => ({ body: filePart, headers: { 'Content-Type': 'multipart/form-data' } }),
  'multipart that never ends': () => ({ body: filePart, headers: multipart }),
  'multipart with a broken header': () => ({ body: '--x\r\n \0\r\n\r\n--x--', headers: multipart }),
  'two files': () => ({ body: `${filePart}${filePart}--x--`, headers: multipart }),
  'a nameless part': () => ({ body: `${part('name=""')}--x--`, headers: multipart }),
  'a huge index in a name': () => ({
    body: `${part('name="a[4294967294]"')}${part('name="a[]"')}--x--`,
    headers: multipart,
  }),
};
