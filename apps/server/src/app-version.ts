import { appVersion, Refusal, type StoreLinks } from '@sesafar/contract';

const rankOf = (version: string): number => version.split('.').reduce((rank, part) => rank * 1000 + Number(part), 0);

export const isOlder = (version: string, than: string): boolean => rankOf(version) < rankOf(than);

/** Release 1.0.0 and other programs name no version, and are let in. */
export function refuseIfOutdated({ oldest, stores }: { oldest?: string; stores: StoreLinks }, named: unknown): void {
  if (!oldest || !named) return;
  const version = appVersion.safeParse(named).data;
  if (version && isOlder(version, oldest)) throw new Refusal('app_outdated', { stores });
}
