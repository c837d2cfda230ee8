import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SETTLE_MS = 40_000;

export async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode spares axe a second page, which it needs only to join the results of frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ preload: false, resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Fails on anything serious that axe finds. It looks again for a while, since text that is fading in lacks contrast. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect(async () => expect(await findSeriousViolations(page)).toEqual([])).toPass({ timeout: SETTLE_MS });
}
