import sharp from 'sharp';
import { afterAll, afterEach, expect, test } from 'vitest';
import { colors } from '@sesafar/design-tokens';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import { tally, times } from '../api/test-stack';
import { runFuzz } from '../fuzz/run-fuzz';
import { startCluster } from './cluster';

const HEAP_MB = 256;
const RESIDENT_MB = 1024;
const ERROR_LEVEL = 50;

const cluster = await startCluster(1, { NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` });
afterAll(cluster.close);
afterEach(async () => {
  const { peakMb } = await cluster.copies[0]!.process().usage();
  expect(peakMb).toBeLessThan(RESIDENT_MB);
  expect(cluster.log.splice(0).filter((line) => JSON.parse(line).level >= ERROR_LEVEL)).toEqual([]);
});

test('no bad input to a route or a socket event is a server error, in a long run', async () => {
  const seed = Number(process.env.FUZZ_SEED ?? 2027);
  const { failures, taken, refused } = await runFuzz(cluster, { seed, tries: 32, spoiled: 3 });

  expect(failures).toEqual([]);
  expect(Math.min(taken, refused)).toBeGreaterThan(1500);
  expect(await findBreaches(cluster.db)).toEqual([]);
});

const blank = (side: number) =>
  sharp({ create: { width: side, height: side, channels: 4, background: colors.olive }, limitInputPixels: false });
const wholeInMemory = { progressive: true, chromaSubsampling: '4:4:4' };

test.each([
  ['a PNG of 144 megapixels', () => blank(12_000).png(), '413 file_too_large'],
  ['a JPEG of 144 megapixels', () => blank(12_000).jpeg({ optimiseCoding: false }), '413 file_too_large'],
  ['a progressive JPEG of 100 megapixels', () => blank(10_000).jpeg(wholeInMemory), '413 file_too_large'],
  ['the largest JPEG', () => blank(10_480).jpeg({ optimiseCoding: false }), 'ok'],
  ['the largest progressive JPEG', () => blank(5000).jpeg(wholeInMemory), 'ok'],
  ['the largest PNG, interlaced and in 16 bits', () => blank(5000).toColourspace('rgb16').png(wholeInMemory), 'ok'],
])('a small file that holds %s stays under the memory cap, four at once', async (_name, draw, outcome) => {
  const [pilgrim, file] = [await cluster.given.pilgrim(), new File([await draw().toBuffer()], 'scan')];
  expect(await tally(times(4, () => pilgrim.uploadFile({ file })))).toEqual({ [outcome]: 4 });
});
