const ARTICLE = /^(al|el|a[sdt][hyz]|a[nrtsdz]) ?/;

/** What is left of a folded name however it is spelled: al-Kautsar, Alkausar and al kaustar come out alike. */
export function skeleton(name: string): string {
  return name
    .replace(/ee/g, 'i')
    .replace(/oo|w|(?<=a)o/g, 'u')
    .replace(/o/g, 'a')
    .replace(/ts|st|sy/g, 's')
    .replace(/[ey]/g, 'i')
    .replace(/dz/g, 'z')
    .replace(/dl/g, 'd')
    .replace(/q/g, 'k')
    .replace(/p/g, 'f')
    .replace(/([dgkstz])h/g, '$1')
    .replace(/ |h$/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** As typed, and without what may be an article, joined to it or not. */
export function skeletonsOf(typed: string): string[] {
  return [typed, typed.replace(ARTICLE, '')].map(skeleton);
}

/** One letter more, fewer or other. */
export function differsByOne(one: string, other: string): boolean {
  let same = 0;
  while (same < one.length && one[same] === other[same]) same++;
  const [rest, otherRest] = [one.slice(same), other.slice(same)];
  return rest.slice(1) === otherRest.slice(1) || rest === otherRest.slice(1) || rest.slice(1) === otherRest;
}

/** Words that no rule of spelling turns into each other. */
const sameWords =
  `umrah umroh; salat shalat sholat solat sembahyang; kabah kakbah kaaba kaabah; mekah makkah mekkah mecca;
  madinah medina medinah; tobat taubat taubah; sedekah sodaqoh shodaqoh shadaqah sadaqah; rezeki rizki rejeki rizqi;
  surga syurga sorga; setan syaitan syetan; zalim dzalim dzolim dholim zolim; rida ridha ridho; infak infaq;
  wudu wudhu wudlu; puasa shaum shiyam; haji hajj; jumat jumuah; quran alquran koran; utang hutang;
  salawat selawat shalawat sholawat; marwah marwa; kurban qurban korban; mukmin mumin; nikmat nimat;
  istri isteri; tawakal tawakkal; jahanam jahannam; ibrahim abraham; musa moses`
    .split(';')
    .map((group) => group.trim().split(' '));

/** How else a folded word may be written. Indonesian's standard spelling drops the digraphs of Arabic loans. */
export function variantsOf(word: string): string[] {
  const standard = word
    .replace(/([sdtgz])h/g, '$1')
    .replace(/dz/g, 'z')
    .replace(/ts/g, 's')
    .replace(/q/g, 'k');
  return [word, standard, ...sameAs(word), ...sameAs(standard)];
}

export function sameAs(word: string): string[] {
  return sameWords.find((group) => group.includes(word)) ?? [word];
}
