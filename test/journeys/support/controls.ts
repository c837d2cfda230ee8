import type { Locator, Page } from '@playwright/test';
import { picture } from '../../support/given';

type Scope = Page | Locator;

export function press(scope: Scope, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Picks a chip or a segment. */
export function choose(scope: Scope, name: string): Promise<void> {
  return scope
    .getByRole('tab', { name, exact: true })
    .or(scope.getByRole('radio', { name, exact: true }))
    .click();
}

export function field(scope: Scope, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export async function chooseScan(page: Page): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (await choosing).setFiles({ name: 'scan.png', mimeType: 'image/png', buffer: await picture() });
}

export async function fillIn(scope: Scope, typed: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(typed)) await field(scope, name).fill(text);
}
