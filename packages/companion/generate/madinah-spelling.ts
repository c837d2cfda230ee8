import { signsOf } from '../src/iqra/reading';

/** The stretching stroke, the maddah, the small mim of iqlab and the mark of ishmam change no Latin letter. */
const UNHEARD = /\u0640|\u0653|\u06e2|\u06ed|\u06eb/g;
const CONSONANT = '[btṡjḥxdżrzsšṣḍṭẓ‘gfqklmnh]';

/** Where a first "wa" belongs to the word's root, and does not mean "and". The sound is the same either way. */
const ROOT_WAW = [
  'A|.[02]',
  '‘(ad(a(?!s)|u|0n)|att|iyd)|j(ad|att|il|ab|iyh)|l(ad(?!aA)|iy[2dj]|aAyat)|q(a‘a(?!d)|aba(?!A)|aA[hnr]|uwd)',
  's(i‘|aṭ|aqa(?!A))|r(aA’|ad[au]|aq|iq|iṡ|aṡ)|ṣiy[2l]|ḍa‘|z(an|ara(?!A)|iyr)|kiyl|b(aAla|iyl)|duwd',
  'h(an|aba|ab0n)|ṭar|ṡaAq|ḥiyd',
].join('|');

/** Each turns something that only the Madinah script does into the ordinary spelling. Their order matters. */
const respellings: [pattern: RegExp, ordinary: string][] = [
  // Marks that stand on one or two words each: 2:245 and 7:69, 52:37, 11:41, 41:44, 21:88 and 2:72.
  [/ṣ\u06dc/g, 's'],
  [/\u06e3/g, ''],
  [/\u06eaYS/g, 'ê'],
  [/A\u06ec/g, '’a'],
  [/\u06e8/g, 'n'],
  [/S\u06540/g, '’0'],

  // The joining alif, a hamza with no seat, a silent letter, and one that is heard only at a stop.
  [/\u0671/g, 'W'],
  [/\u0654/g, '’'],
  [/.\u06df/g, ''],
  [/A\u06e0(?=.)|\u06e0/g, ''],

  // The "yā" of a call, which is joined to its noun; small letters; and a ya without its dots.
  [/(?<=(?:^| )(?:wa)?)yaS(?!bis)/g, 'yaA '],
  [/a[wY]?S/g, 'aA'],
  [/\u06e5/g, 'w'],
  [/\u06e6|\u06e7|Y(?=[aiu02])|(?<=i)Y/g, 'y'],

  // The article: after the hamza of a question, after "li" or "la", in the name of Allah, and elsewhere.
  [/’aAll2ah/g, '’āllāh'],
  [/’aAl0/g, '’āl-'],
  [/’aAl(.)2/g, '’ā$1-$1'],
  [/(?<=^| )(.)2/g, '$1'],
  [/(?<=^| )(wa|fa)?lil2ahi(?= |$)/g, '$1lil2Shi'],
  [/(?<=^| )((?:wa|fa)?l[ia])l0/g, '$1Al0'],
  [/(?<=^| )((?:wa|fa)?l[ia])l(?=[^aiu]2)/g, '$1Al'],
  [/Wll2ah(?=[aiu](?: |$)|um2a)/g, 'All2Sh'],
  [/(?<= )l0/g, 'Al0'],
  [/^Wl2/, 'Wll'],
  [/Wl2/g, 'Wl-l'],
  [/Wl(?=0|[^aiu]2)/g, 'Al'],

  // A word that starts on a silent alif takes its first vowel from its third letter, and lends one to a tanwin.
  [/^W’0/, '’iy'],
  [/^W(?=[^l]0?.u)/, '’u'],
  [/^W(?!l)/, '’i'],
  [/N (?=W|Al)/g, 'ni '],

  // A letter with no mark runs into the next, or is a nun or mim that the rules of reading deal with.
  [/([nm])(?![aiu02āê-])/g, '$10'],
  [new RegExp(`(?<=[aiu])${CONSONANT}( ?)(${CONSONANT})(?:(?<= .)|2)`, 'g'), '$2$1$2'],
  [/yy2/g, 'y2'],
  [/aw$/, 'aw0'],
];

/** A phrase of the Quran in the signs that `readSigns` reads. */
export function ordinarySigns(uthmani: string): string {
  const written = signsOf(uthmani.replace(UNHEARD, ''));
  const ordinary = respellings.reduce((text, [pattern, plain]) => text.replace(pattern, plain), written);
  return ordinary.replace(new RegExp(`(?<=^| )wa(?!W|${ROOT_WAW})`, 'g'), 'wa ');
}
