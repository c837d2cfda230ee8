import { existsSync } from 'node:fs';
import path from 'node:path';
import { Advice } from './explain-failure';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = NAMES.flatMap((name) => PATH.split(path.delimiter).map((folder) => path.join(folder, name)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find((file) => existsSync(file));
  if (!found) throw new Advice('Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its program.');
  return found;
}
