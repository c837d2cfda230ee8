import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { routes } from '@sesafar/contract';
import { startCluster } from './cluster';

test('an upload that a kill -9 cuts short is closed to other users, and gone once the server has started again', async () => {
  const TMPDIR = await mkdtemp(path.join(tmpdir(), 'sesafar-kill-'));
  onTestFinished(() => rm(TMPDIR, { recursive: true }));
  const {
    copies: [copy],
    given,
    close,
  } = await startCluster(1, { TMPDIR });
  onTestFinished(close);

  const headers = {
    Authorization: `Bearer ${(await given.pilgrim()).session.accessToken}`,
    'Content-Type': 'multipart/form-data; boundary=x',
  };
  http
    .request(copy!.url + routes.uploadFile.path, { method: 'POST', headers })
    .on('error', () => undefined)
    .write(
      `--x\r\nContent-Disposition: form-data; name="file"; filename="paspor.pdf"\r\n\r\n${'C1234567'.repeat(10_000)}`,
    );
  const files = async () =>
    (await readdir(TMPDIR, { recursive: true, withFileTypes: true })).filter((each) => each.isFile());
  await expect.poll(files).toHaveLength(1);
  await copy!.process().signal('SIGKILL');

  const [left] = await readdir(TMPDIR);
  expect(((await stat(path.join(TMPDIR, left!))).mode & 0o777).toString(8)).toBe('700');
  await copy!.startAgain();
  expect(await readdir(TMPDIR)).toEqual([]);
});
