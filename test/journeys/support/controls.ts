import type { Locator, Page } from '@playwright/test';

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
