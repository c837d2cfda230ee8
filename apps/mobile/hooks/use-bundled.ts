import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Content that ships with the app and is read by `import()` on first use. Show it with `Bundled`. */
export function useBundled<Content>(
  key: readonly (string | number)[],
  load: () => Promise<Content>,
): UseQueryResult<Content> {
  return useQuery({
    queryKey: ['bundled', ...key],
    queryFn: () => load(),
    networkMode: 'always',
    staleTime: 'static',
    structuralSharing: false,
  });
}
