import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../outside';

export function createDiskFileStore(folder: string): FileStore {
  const root = path.resolve(folder);

  function locate(name: string): string {
    const file = path.resolve(root, name);
    if (!file.startsWith(root + path.sep)) throw new Error('The file path is outside FILES_DIR');
    return file;
  }

  return {
    async put(name, bytes) {
      const file = locate(name);
      // Written under another name and then renamed, so that a crash never leaves half a file.
      const partial = `${file}.${randomUUID()}.partial`;
      await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
      try {
        await writeFile(partial, bytes, { mode: 0o600, flush: true });
        await rename(partial, file);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    get: async (name) => (await open(locate(name))).createReadStream(),
    remove: async (name) => rm(locate(name), { force: true }),
  };
}
