import type { Role } from '@sesafar/rules';

/** Each has its home at `/<role>`, in the last tab. */
const consoleRoles = ['partner', 'admin'] as const satisfies readonly Role[];
export type ConsoleName = (typeof consoleRoles)[number];

export const APPLICATION_PAGE = '/partner/apply';
export const JOIN_PAGE = '/partner/join';

export function consoleOf(user: { role: Role } | null): ConsoleName | undefined {
  return consoleRoles.find((role) => role === user?.role);
}

/** Applying and joining lie under `/partner`, but come before the console. */
export function isConsolePage(name: ConsoleName, pathname: string): boolean {
  return `${pathname}/`.startsWith(`/${name}/`) && ![APPLICATION_PAGE, JOIN_PAGE].includes(pathname);
}

/** Where someone starts after signing in. */
export function landingOf(user: { role: Role } | null): string {
  return `/${consoleOf(user) ?? ''}`;
}
