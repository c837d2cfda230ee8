import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileContents, PrivateFolder, SaveFile } from '../types/private-files';

/** Copies on their way to another app, which may read them after the share sheet has closed. */
const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Writes under another name first, so that a file cut short by a crash is never taken for the whole. */
async function write(folder: Directory, name: string, contents: FileContents): Promise<string> {
  // React Native's Blob has no arrayBuffer() of its own.
  const source =
    'uri' in contents ? new File(contents.uri) : new Uint8Array(await new Response(contents).arrayBuffer());
  folder.create({ intermediates: true, idempotent: true });
  const [partial, whole] = [new File(folder, `${name}.part`), new File(folder, name)];
  discard(partial);
  if (source instanceof File) source.copy(partial);
  else partial.write(source);
  discard(whole);
  partial.move(whole);
  return whole.uri;
}

export function privateFiles(accountId: string): PrivateFolder {
  const folder = new Directory(Paths.document, 'private', accountId);
  return {
    async find(name) {
      const file = new File(folder, name);
      return file.exists ? file.uri : null;
    },
    keep: (name, contents) => write(folder, name, contents),
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    remove: async (name) => discard(new File(folder, name)),
    wipe: async () => [folder, outbox()].forEach(discard),
  };
}

export const saveFile: SaveFile = async (contents, { fileName, mediaType }) => {
  await shareAsync(await write(outbox(), fileName, contents), { mimeType: mediaType, dialogTitle: fileName });
};
