import { APP_ID } from '@sesafar/rules';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileContents, PrivateFolder, SaveFile } from '../types/private-files';

/** Copies on their way to another app, which may read them after the share sheet has closed. */
const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Where choosing, redrawing and sharing a file leave copies of it, which nothing else removes. */
function leftCopies(): Directory[] {
  const cached = ['ImagePicker', 'DocumentPicker', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name));
  // iOS's file picker hands over a copy of its own, which expo-document-picker copies again.
  const inbox = Platform.OS === 'ios' ? [new Directory(Paths.document.parentDirectory, 'tmp', `${APP_ID}-Inbox`)] : [];
  return [outbox(), ...cached, ...inbox];
}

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
  // modules/sesafar-native keeps `private` out of an iPhone's backups.
  const folder = new Directory(Paths.document, 'private', accountId);
  return {
    async find(name) {
      const file = new File(folder, name);
      return file.exists ? file.uri : null;
    },
    keep: (name, contents) => write(folder, name, contents),
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    remove: async (name) => discard(new File(folder, name)),
    wipe: async () => [folder, ...leftCopies()].forEach(discard),
  };
}

export const saveFile: SaveFile = async (contents, { fileName, mediaType }) => {
  await shareAsync(await write(outbox(), fileName, contents), { mimeType: mediaType, dialogTitle: fileName });
};
