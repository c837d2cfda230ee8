import { availableParallelism } from 'node:os';
import { chromium } from '@playwright/test';
import pLimit from 'p-limit';
import { chromiumOptions } from '../../dev/chromium';
import { WEB_BUILD } from '../../dev/environment';
import { withSampleTour, type SampleTour } from '../support/sample-tour';
import { photograph, type Condition } from './photograph';

const EVERY_WIDTH = [390, 360, 1280];

const conditions: Condition[] = [
  { name: 'en', locale: 'en-GB', widths: EVERY_WIDTH },
  { name: 'id', locale: 'id-ID', widths: EVERY_WIDTH },
  { name: 'large', locale: 'id-ID', widths: [360], textScale: 2 },
  { name: 'failed', locale: 'en-GB', widths: [390], trouble: 'failed' },
  { name: 'offline', locale: 'en-GB', widths: [390], trouble: 'offline' },
];

/** Matched against names such as `en/admin-orders`. */
const wanted = new RegExp(process.argv[2] ?? '^(en|id)/');

async function tour({ stack, visits, signIn }: SampleTour): Promise<void> {
  const shots = conditions
    .flatMap((condition) => visits.map((visit) => ({ condition, visit, name: `${condition.name}/${visit.name}` })))
    .filter(({ name }) => wanted.test(name));

  const browser = await chromium.launch(chromiumOptions());
  const failures = await pLimit(availableParallelism())
    .map(shots, async ({ condition, visit, name }) => {
      const faults = await photograph(browser, stack.apiUrl, await signIn(visit), visit, condition);
      if (faults.length > 0) console.error([name, ...faults].join('\n  '));
      return faults.length > 0;
    })
    .finally(() => browser.close());
  const failed = failures.filter(Boolean).length;
  console.log(`${shots.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

await withSampleTour(tour, { WEB_DIR: WEB_BUILD });
