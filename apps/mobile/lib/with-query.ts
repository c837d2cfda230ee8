/** A path with those of the parameters that have a value. */
export function withQuery(path: string, params: Record<string, string | null | undefined>): string {
  const stated = Object.entries(params).flatMap(([name, value]): [string, string][] => (value ? [[name, value]] : []));
  return stated.length > 0 ? `${path}?${new URLSearchParams(stated).toString()}` : path;
}
