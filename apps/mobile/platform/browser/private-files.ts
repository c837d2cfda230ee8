import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileContents, PrivateFolder, SaveFile } from '../types/private-files';

/** A browser reads a download's bytes some time after the click. */
const DOWNLOAD_GRACE_MS = 60_000;

const store = createStore('private-files', 'files');
const addresses = new Map<string, string>();

interface StoredFile {
  // Safari's private windows refuse to store a Blob.
  bytes: ArrayBuffer;
  type: string;
}

async function toBlob(contents: FileContents): Promise<Blob> {
  return 'uri' in contents ? (await fetch(contents.uri)).blob() : contents;
}

function addressOf(key: string, { bytes, type }: StoredFile): string {
  const address = addresses.get(key) ?? URL.createObjectURL(new Blob([bytes], { type }));
  addresses.set(key, address);
  return address;
}

function forgetAddress(key: string): void {
  URL.revokeObjectURL(addresses.get(key) ?? '');
  addresses.delete(key);
}

export function privateFiles(accountId: string): PrivateFolder {
  const prefix = `${accountId}/`;
  const folder: PrivateFolder = {
    async find(name) {
      const stored = await get<StoredFile>(prefix + name, store);
      return stored ? addressOf(prefix + name, stored) : null;
    },
    async keep(name, contents) {
      const blob = await toBlob(contents);
      const stored = { bytes: await blob.arrayBuffer(), type: blob.type };
      await set(prefix + name, stored, store);
      forgetAddress(prefix + name);
      return addressOf(prefix + name, stored);
    },
    list: async () =>
      (await keys<string>(store)).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
    remove(name) {
      forgetAddress(prefix + name);
      return del(prefix + name, store);
    },
    async wipe() {
      await Promise.all((await folder.list()).map(folder.remove));
    },
  };
  return folder;
}

export const saveFile: SaveFile = async (contents, { fileName }) => {
  const href = URL.createObjectURL(await toBlob(contents));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
};
