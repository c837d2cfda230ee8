import type { PrivateFiles } from '@/platform/types/private-files';

/** The app's private folders, as the addresses of what they hold. */
export function createMemoryFiles(): { privateFiles: PrivateFiles; kept: Set<string> } {
  const kept = new Set<string>();
  const privateFiles: PrivateFiles = (accountId) => {
    const folder = `file:///private/${accountId}/`;
    const inside = (): string[] => [...kept].filter((uri) => uri.startsWith(folder));
    return {
      find: async (name) => (kept.has(folder + name) ? folder + name : null),
      async keep(name) {
        kept.add(folder + name);
        return folder + name;
      },
      list: async () => inside().map((uri) => uri.slice(folder.length)),
      remove: async (name) => void kept.delete(folder + name),
      wipe: async () => inside().forEach((uri) => kept.delete(uri)),
    };
  };
  return { privateFiles, kept };
}
