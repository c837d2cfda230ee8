import { readdirSync } from 'node:fs';

/** Every route of the app, such as `/orders/[id]`, from its files. Tests run in the repository's root. */
export const appRoutes = readdirSync('apps/mobile/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/(^|\/)[_+]/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();

export function visitorOf(route: string): 'guest' | 'pilgrim' | 'partner' | 'admin' {
  if (route === '/welcome') return 'guest';
  if (route.startsWith('/admin')) return 'admin';
  return /^\/partner\b(?!\/apply)/.test(route) ? 'partner' : 'pilgrim';
}
