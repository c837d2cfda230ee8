import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { testStack } from './test-stack';

const PAGE = '<title>Sesafar</title>';
const SCRIPT = 'start();';
const asPage = { headers: { Accept: 'text/html,application/xhtml+xml,*/*;q=0.8' } };

const build = await mkdtemp(path.join(tmpdir(), 'sesafar-'));
await mkdir(`${build}/_expo`);
await writeFile(`${build}/index.html`, PAGE);
await writeFile(`${build}/favicon.ico`, '');
await writeFile(`${build}/_expo/index-1a2b.js`, SCRIPT);
await writeFile(`${build}/_expo/index-1a2b.js.br`, brotliCompressSync(SCRIPT));
afterAll(() => rm(build, { recursive: true }));

const FINGERPRINT = Array(32).fill('A1').join(':');
const env = { WEB_DIR: build, IOS_TEAM_ID: 'AB12CD34EF', ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase() };
const { stack, given } = await testStack({ env });

test('one address is the app to a browser and the API to the app', async () => {
  const { offering } = await given.offering();
  const url = `${stack.apiUrl}/offerings/${offering.id}`;
  const page = await fetch(url, asPage);

  expect(await page.text()).toBe(PAGE);
  expect(page.headers.get('Vary')).toContain('Accept');
  expect(await (await fetch(url)).json()).toMatchObject({ id: offering.id });
});

test.each(['/', '/index.html', '/orders/%E0%A4'])('the page at %s may run only its own scripts', async (link) => {
  const { headers, status } = await fetch(stack.apiUrl + link, asPage);
  expect(status).toBe(200);
  expect(headers.get('Content-Security-Policy')).toContain("default-src 'none';script-src 'self';");
  expect(headers.get('Cache-Control')).toBe('no-cache');
});

test('a hashed file is sent compressed and kept for good, and any other is asked for again', async () => {
  const script = await fetch(`${stack.apiUrl}/_expo/index-1a2b.js`, { headers: { 'Accept-Encoding': 'gzip, br' } });
  expect(await script.text()).toBe(SCRIPT);
  expect(script.headers.get('Content-Encoding')).toBe('br');
  expect(script.headers.get('Cache-Control')).toContain('immutable');
  expect((await fetch(`${stack.apiUrl}/favicon.ico`)).headers.get('Cache-Control')).toBe('no-cache');
});

test('a script of an earlier release is not found, and is never answered with the page', async () => {
  const { status, headers } = await fetch(`${stack.apiUrl}/_expo/index-0000.js`);
  expect([status, headers.get('Cache-Control')]).toEqual([404, 'no-store']);
});

test('a monitor that asks as a browser does still gets the health check', async () => {
  expect(await (await fetch(`${stack.apiUrl}/health`, asPage)).text()).not.toBe(PAGE);
});

test('the site lets the phone app open its links', async () => {
  const read = async (name: string): Promise<unknown> =>
    (await fetch(`${stack.apiUrl}/.well-known/${name}`, asPage)).json();

  expect(await read('apple-app-site-association')).toMatchObject({
    applinks: { details: [{ appIDs: ['AB12CD34EF.id.sesafar.app'] }] },
  });
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'id.sesafar.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('the page may frame the video player, and no other site', async () => {
  const { headers } = await fetch(stack.apiUrl, asPage);
  expect(headers.get('Content-Security-Policy')).toContain(`frame-src blob: ${stack.toolsUrl};`);
});
