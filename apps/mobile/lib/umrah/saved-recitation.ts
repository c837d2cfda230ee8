import { type AyahRef, ayahsOf, loadAyah, loadQuran, type SurahSummary } from '@sesafar/companion';
import { MINUTE_MS } from '@sesafar/rules';
import { i18n } from '@/lib/i18n';
import type { PrivateFolder } from '@/platform/types/private-files';
import { useRecitation, useSaving } from '@/stores/recitation';
import { toast } from '@/stores/toasts';

const AT_ONCE = 4;
/** Enough for the longest ayah on a slow connection. */
const FILE_TIMEOUT_MS = 3 * MINUTE_MS;
const SIZE_SAMPLES = 8;
/** An object store answers 403 for a file that it does not have. */
const NOT_THERE = [403, 404, 410];

type Outcome = 'saved' | 'cut' | 'missing' | 'full';

/** 002255.mp3 */
export function recitationFile({ surah, ayah }: AyahRef): string {
  return `${[surah, ayah].map((number) => String(number).padStart(3, '0')).join('')}.mp3`;
}

export function recitationUrl(ayah: AyahRef): string {
  return `${useRecitation.getState().url}/${recitationFile(ayah)}`;
}

/** Asks for the size of a few of the files, and scales that by the length of the text. */
export async function estimateBytes(surahs: SurahSummary[]): Promise<number> {
  const all = ayahsOf(surahs);
  const sample = all.filter((_, index) => index % Math.ceil(all.length / SIZE_SAMPLES) === 0);
  const sum = async (ayahs: AyahRef[], measure: (ayah: AyahRef) => Promise<number>): Promise<number> =>
    (await Promise.all(ayahs.map(measure))).reduce((total, each) => total + each);
  const letters = async (ayah: AyahRef): Promise<number> => (await loadAyah(ayah)).arabic.length;
  const bytes = await sum(sample, async (ayah) => {
    const answer = await fetch(recitationUrl(ayah), { method: 'HEAD' });
    if (!answer.ok) throw new Error(`The recitation's host answered ${answer.status}`);
    return Number(answer.headers.get('Content-Length'));
  });
  return (bytes * (await sum(all, letters))) / (await sum(sample, letters));
}

const isWanted = (surah: number): boolean => useRecitation.getState().wanted.includes(surah);

export function wantSaved(surahs: SurahSummary[], wants: boolean): void {
  const numbers = surahs.map(({ number }) => number);
  useRecitation.setState(({ wanted }) => ({
    wanted: [...wanted.filter((surah) => !numbers.includes(surah)), ...(wants ? numbers : [])],
  }));
}

export async function readSavedFiles(folder: PrivateFolder): Promise<void> {
  useSaving.setState({ files: new Set(await folder.list().catch(() => [])) });
}

async function download(ayah: AyahRef): Promise<Blob | Outcome> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), FILE_TIMEOUT_MS);
  try {
    const answer = await fetch(recitationUrl(ayah), { signal: limit.signal });
    if (NOT_THERE.includes(answer.status)) return 'missing';
    // A hotel's Wi-Fi answers with its own sign-in page.
    return answer.ok && !answer.headers.get('Content-Type')?.includes('html') ? await answer.blob() : 'cut';
  } catch {
    return 'cut';
  } finally {
    clearTimeout(timer);
  }
}

async function saveAyah(folder: PrivateFolder, ayah: AyahRef): Promise<Outcome> {
  const [name, sound] = [recitationFile(ayah), await download(ayah)];
  if (typeof sound === 'string') return sound;
  if (!isWanted(ayah.surah)) return 'saved';
  if (!(await folder.keep(name, sound).catch(() => null))) return 'full';
  useSaving.setState(({ files }) => ({ files: new Set(files).add(name), cut: false }));
  useRecitation.setState(({ savedBytes }) => ({
    savedBytes: { ...savedBytes, [ayah.surah]: (savedBytes[ayah.surah] ?? 0) + sound.size },
  }));
  return 'saved';
}

/** Gives nothing when the user has called it off. */
async function saveInTurn(folder: PrivateFolder): Promise<Outcome | undefined> {
  const { surahs } = await loadQuran();
  await readSavedFiles(folder);
  for (;;) {
    const surah = surahs[(useRecitation.getState().wanted[0] ?? 0) - 1];
    if (!surah) return undefined;
    const lacking = ayahsOf([surah]).filter((ayah) => !useSaving.getState().files?.has(recitationFile(ayah)));
    if (lacking.length === 0) {
      wantSaved([surah], false);
      if (useRecitation.getState().wanted.length === 0) return 'saved';
    }
    const outcomes = await Promise.all(lacking.slice(0, AT_ONCE).map((ayah) => saveAyah(folder, ayah)));
    const trouble = outcomes.find((outcome) => outcome !== 'saved');
    if (trouble) return trouble;
  }
}

let isSaving = false;

/** Fetches what is wanted and not yet here. Each file is kept whole, so after a cut it goes on where it stopped. */
export async function saveWanted(folder: PrivateFolder): Promise<void> {
  if (isSaving) return;
  isSaving = true;
  const outcome = await saveInTurn(folder).catch((): Outcome => 'cut');
  isSaving = false;
  useSaving.setState({ cut: outcome === 'cut' });
  if (!outcome || outcome === 'cut') return;
  if (outcome !== 'saved') useRecitation.setState({ wanted: [] });
  toast(i18n.t(`outcomes.${outcome}`, { ns: 'recitation' }), { tone: outcome === 'saved' ? 'plain' : 'wrong' });
}

export async function removeSaved(folder: PrivateFolder, surahs: SurahSummary[]): Promise<void> {
  wantSaved(surahs, false);
  await Promise.all(ayahsOf(surahs).map((ayah) => folder.remove(recitationFile(ayah))));
  const none = Object.fromEntries(surahs.map(({ number }) => [number, 0]));
  useRecitation.setState(({ savedBytes }) => ({ savedBytes: { ...savedBytes, ...none } }));
  await readSavedFiles(folder);
}
