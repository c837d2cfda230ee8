import type { Role } from '@sesafar/rules';

/** Each has its home at `/<role>`, in the last tab. */
const consoleRoles = ['partner', 'admin'] as const satisfies readonly Role[];
export type ConsoleName = (typeof consoleRoles)[number];

export const APPLICATION_PAGE = '/partner/apply';

export function consoleOf(user: { role: Role } | null): ConsoleName | undefined {
  return consoleRoles.find((role) => role === user?.role);
}

/** Where someone starts after signing in. */
export function landingOf(user: { role: Role } | null): string {
  return `/${consoleOf(user) ?? ''}`;
}
