const signs: Record<string, string | undefined> = {
  ...Object.fromEntries(
    [...'بتثجحخدذرزسشصضطظعغفقكلمنهوي'].map((letter, index) => [letter, 'btṡjḥxdżrzsšṣḍṭẓ‘gfqklmnhwy'[index]]),
  ),
  ...Object.fromEntries([...'ءأإؤئ'].map((hamza) => [hamza, '’'])),
  // Capitals and digits stand for what has no sound of its own, until a rule gives it one.
  '\u0627': 'A', // alif
  '\u0622': 'M', // alif with maddah
  '\u0649': 'Y', // alif maqsurah
  '\u0670': 'S', // small alif
  '\u0629': 'T', // ta marbutah
  '\u064e': 'a',
  '\u0650': 'i',
  '\u064f': 'u',
  '\u064b': 'aN',
  '\u064d': 'iN',
  '\u064c': 'uN',
  '\u0651': '2', // shaddah
  '\u0652': '0', // sukun
  '\u06dd': '.', // a stop
};

/** The rules of reading, in the order in which they apply to those signs. */
const rules = [
  ['allah', /All2Sh/g, 'Wllāh'],
  ['moonLetter', /Al0/g, 'Wl-'],
  ['sunLetter', /Al(.)2/g, 'W$1-$1'],
  ['sunLetter', /(^| )Al2/g, '$1Wl-l'],
  ['skippedAlif', /([aiu])(?:[AYy]|wA?)? ?(?:W|A(?=.0))/g, '$1'],
  ['stopOnTa', /T[aiu]N? \.$/g, 'h'],
  ['stopOnAn', /aN \.$/g, 'ā'],
  ['stop', /([aiu]N?|0) \.$/g, '0'],
  ['stop', / \.$/g, ''],
  ['longMadd', /aM/g, 'āā'],
  ['silentAlif', /(uw|aw0)A(?= |$)/g, '$1'],
  ['longA', /a[AY]|S/g, 'ā'],
  ['longI', /iy(?![aiuā02])/g, 'ī'],
  ['longU', /uw(?![aiuāī02])/g, 'ū'],
  ['ai', /ay0/g, 'ai'],
  ['au', /aw0/g, 'au'],
  ['ghunnah', /([nm])2/g, '$1$1'],
  ['shaddah', /(.)2/g, '$1$1'],
  ['idghamNunMim', /(?:N|n0) ([nm])/g, '$1 $1'],
  ['idghamYaWaw', /(?:N|n0) ([yw])/g, '$1 $1'],
  ['idghamLamRa', /(?:N|n0) ([lr])/g, '$1 $1'],
  ['iqlab', /(?:N|n0)(?= ?b)/g, 'm'],
  ['ikhfa', /(?:N|n0)(?= ?[tṡjdżzsšṣḍṭẓfqk])/g, 'ñ'],
  ['hummedMim', /m0(?= ?[bm])/g, 'm'],
  ['qalqalah', /([qṭbjd])0/g, '$1'],
  ['closedSyllable', /0/g, ''],
] as const;

export type ReadingRule = 'joining' | (typeof rules)[number][0];

const TWO_LETTERS = /[\u0621-\u064a]\S*[\u0621-\u064a]/;

/** One sign for each letter and mark, with a shaddah before its vowel. */
export function signsOf(arabic: string): string {
  return [...arabic]
    .map((character) => signs[character] ?? character)
    .join('')
    .replace(/([aiu]N?|S)2/g, '2$1')
    .replace(/aN[AY]/g, 'aN');
}

interface Reading {
  reading: string;
  needs: ReadingRule[];
}

/**
 * Reads fully vowelled Arabic aloud, and says which rules that took. A drill's reading therefore cannot
 * disagree with its letters, and a test can tell whether it needs anything that has not been taught.
 */
export function read(arabic: string): Reading {
  const { reading, needs } = readSigns(signsOf(arabic));
  return { reading, needs: TWO_LETTERS.test(arabic) ? ['joining', ...needs] : needs };
}

export function readSigns(written: string): Reading {
  const needs: ReadingRule[] = [];
  let text = written;
  for (const [rule, pattern, sound] of rules) {
    const next = text.replace(pattern, sound);
    if (next !== text) needs.push(rule);
    text = next;
  }
  const reading = text
    .replace(/^W/, 'a')
    .replace(/N/g, 'n')
    .replace(/M/g, '’ā')
    .replace(/T/g, 't')
    .replace(/g/g, 'gh')
    .replace(/x/g, 'kh')
    .replace(/(^|[ -])’/g, '$1');
  return { reading, needs };
}
