import { readSigns, signsOf } from '../src/iqra/reading';
import { ordinarySigns } from './madinah-spelling';

/** The marks of a quarter-hizb, of a prostration and of "do not stop", and the first of a pair of embracing stops. */
const NO_STOP = /\u06de | ?\u06e9| \u06d9| \u06db(?=.*\u06db)| \u06dc(?= \u06d7|$)/g;
const STOP = / [\u06d6-\u06db](?: |$)/;
/** A break without a breath, across which no sounds join. */
const SAKTAH = ' \u06dc ';
const SMALL_WAW_OR_YA_AFTER_HA = /\u0647[\u064f\u0650][\u06e5\u06e6]\u0653?$/;

const letterNames: Record<string, string> = {
  A: 'alif',
  ḥ: 'ḥā',
  r: 'rā',
  s: 'sīn',
  ṣ: 'ṣād',
  ṭ: 'ṭā',
  '‘': '‘ain',
  q: 'qāf',
  k: 'kāf',
  l: 'lām',
  m: 'mīm',
  n: 'nūn',
  h: 'hā',
  y: 'yā',
};

function inMinistryLetters(signs: string): string {
  // A hyphen keeps apart two letters that an Indonesian would read as one sound.
  return readSigns(signs.replace(/(n0(?=[yw])|s0(?=y)|[kg]0(?=h))/g, '$1-'))
    .reading.replaceAll('š', 'sy')
    .replaceAll('gh', 'g')
    .replaceAll('ñ', 'n')
    .replaceAll('’', "'");
}

/** From one stop to the next, with what the stop drops in brackets. */
function phraseOf(uthmani: string): string {
  if (!/[aiu]/.test(signsOf(uthmani)))
    return [...signsOf(uthmani)].flatMap((sign) => letterNames[sign] ?? []).join(' ');
  const parts = uthmani.split(SAKTAH).map(ordinarySigns);
  const [signs, latin] = [parts.join(' '), parts.map(inMinistryLetters).join('… ')];
  if (/T[aiu]N?$/.test(signs)) return latin.replace(/t[aiu]n?$/, 'h($&)');
  if (signs.endsWith('aN')) return latin.replace(/an$/, 'ā(n)');
  if (/[aiu]N?$/.test(signs) || SMALL_WAW_OR_YA_AFTER_HA.test(uthmani)) return latin.replace(/[aiuīū]n?$/, '($&)');
  return latin;
}

/** An ayah, or a part of one, as it is read, in the convention of Indonesia's ministry (SKB 158/1987). */
export function latinOf(uthmani: string): string {
  const phrases = uthmani.replace(NO_STOP, '').split(STOP).filter(Boolean);
  return `${phrases.map(phraseOf).join(', ')}.`.replace(/\p{L}/u, (first) => first.toUpperCase());
}
