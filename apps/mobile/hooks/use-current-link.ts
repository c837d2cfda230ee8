import { useGlobalSearchParams, usePathname, useSegments } from 'expo-router';

/** The link that opens what is on screen, with its query. */
export function useCurrentLink(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const query = new URLSearchParams(
    Object.entries(useGlobalSearchParams())
      .filter(([name]) => !segments.includes(`[${name}]`))
      .map(([name, value]) => [name, String(value)]),
  ).toString();
  return query ? `${pathname}?${query}` : pathname;
}
