import { finished } from 'node:stream/promises';
import { desc, eq, isNotNull, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { files } from '@sesafar/database';
import { formsOf, readBytes, type Storage } from './stored-bytes';

const SAMPLED = 100;
const AT_ONCE = 4;

type NamedFile = Parameters<typeof formsOf>[0];

/** A `spoilt` file was changed, or encrypted with another secret. */
export async function checkFile(storage: Storage, file: NamedFile): Promise<'whole' | 'missing' | 'spoilt'> {
  for (const form of formsOf(file)) {
    const bytes = await readBytes(storage, form).catch(() => undefined);
    if (!bytes) return 'missing';
    if (await finished(bytes.resume()).catch(() => true)) return 'spoilt';
  }
  return 'whole';
}

/** The keys of attached files that do not open. A sample is the newest ones, and as many again at random. */
export async function findLostFiles(storage: Storage, extent: 'sample' | 'all'): Promise<string[]> {
  const { db } = storage;
  const attached = () =>
    db.select({ key: files.key, placeholder: files.placeholder }).from(files).where(isNotNull(files.purpose));
  const [newest, drawn] = [attached().orderBy(desc(files.createdAt)), attached().orderBy(sql`random()`)];
  const checked = await (extent === 'all' ? attached() : newest.limit(SAMPLED).union(drawn.limit(SAMPLED)));

  // On a database in use, a file may have been discarded since it was listed.
  const isLost = async (file: NamedFile): Promise<boolean> =>
    (await checkFile(storage, file)) !== 'whole' && (await db.$count(files, eq(files.key, file.key))) > 0;
  const lost = await pLimit(AT_ONCE).map(checked, isLost);
  return checked.filter((_, index) => lost[index]).map(({ key }) => key);
}
