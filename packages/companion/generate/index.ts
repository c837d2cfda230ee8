import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const HERE = new URL('./', import.meta.url);
const OUTPUT = new URL('../generated/', HERE);
const STAMP = 'stamp.txt';

function holds(name: string, text: string): boolean {
  const file = new URL(name, OUTPUT);
  return existsSync(file) && readFileSync(file, 'utf8') === text;
}

/** The output depends on nothing but these scripts, the reader of Arabic and the installed packages. */
function fingerprint(): string {
  const hash = createHash('sha256');
  for (const name of ['../../../package-lock.json', '../src/iqra/reading.ts', ...readdirSync(HERE)])
    hash.update(readFileSync(new URL(name, HERE)));
  return hash.digest('hex');
}

const stamp = fingerprint();
if (!holds(STAMP, stamp)) {
  // Imported only now, because their sources take seconds to read.
  const [{ quranFiles }, { townFiles }] = await Promise.all([import('./quran'), import('./towns')]);
  mkdirSync(new URL('quran/', OUTPUT), { recursive: true });
  for (const [name, text] of Object.entries({ ...quranFiles(), ...townFiles(), [STAMP]: stamp }))
    if (!holds(name, text)) writeFileSync(new URL(name, OUTPUT), text);
}
