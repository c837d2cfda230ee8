import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { Zip, ZipPassThrough } from 'fflate';
import { Refusal } from '@sesafar/contract';
import { orders } from '@sesafar/database';
import { fileNameOf } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { words } from '../../locales';
import type { Services } from '../../services';
import { readBytes } from '../files/stored-bytes';
import { openCopies } from '../shared-documents/copies';

/** A piece at a time and unpacked, since scans are compressed already and may be gigabytes together. */
async function* zipped(services: Services, files: { name: string; key: string }[]): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    ready.push(piece);
  });
  for (const { name, key } of files) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    for await (const piece of await readBytes(services, { key })) {
      entry.push(piece as Buffer);
      yield* ready.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}

/** Every copy that the departure's pilgrims have sent. Each owner sees that theirs was opened. */
export async function archiveCopies(services: Services, partner: Viewer, slotId: string): Promise<Readable> {
  const copies = await services.transact((tx) => openCopies(tx, partner, eq(orders.slotId, slotId)));
  if (copies.length === 0) throw new Refusal('not_found');
  const { names } = words[partner.language].documents;
  const files = copies.map(({ travellerName, type, mediaType, fileKey }, index) => ({
    // Numbered, because two pilgrims may have one name.
    name: fileNameOf(`${String(index + 1).padStart(3, '0')} ${travellerName} ${names[type]}`, mediaType),
    key: fileKey,
  }));
  return Readable.from(zipped(services, files), { objectMode: false });
}
