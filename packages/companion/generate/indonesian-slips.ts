/** Slips of the scanner and the typist in the Indonesian translation: ayah, the word as it is there, and as meant. */
const slips = `
  2:31 mamang memang; 2:110 Alah Allah; 2:125 sebagaian sebagian; 2:191 Demikanlah Demikianlah;
  2:220 Katakalah Katakanlah; 2:224 Jangahlah Janganlah; 2:228 handaklah hendaklah; 2:229 bTidak Tidak;
  2:229 Allah.b Allah.; 2:253 mukjzat mukjizat; 2:267 memincingkan memicingkan; 2:268 Mengatahui Mengetahui;
  2:273 Mengatahui Mengetahui; 3:69 dariahli dari ahli; 3:104 mungka mungkar; 3:115 menenerima menerima;
  3:181 perkatan perkataan; 3:188 hahwa bahwa; 3:191 keadan keadaan; 4:72 bMaka Maka; 4:137 kamudian kemudian;
  5:5 mangawini mengawini; 5:16 keridan keridaan; 5:92 kepadarasul kepada rasul; 5:107 labih lebih;
  5:111 pengiku pengikut; 5:111 tʻIsa ʻIsa; 6:128 meraka mereka; 6:158 bermanfaaat bermanfaat; 7:27 bapkamu bapakmu;
  7:43 ltulah Itulah; 7:71 yamg yang; 7:139 seIalu selalu; 7:187 bari hari; 8:24 apabilacrasul apabila rasul;
  8:31 menhendaki menghendaki; 8:72 pertoIongan pertolongan; 9:65 manjawab menjawab; 10:31 Mangapa Mengapa;
  10:68 mempuyai mempunyai; 10:71 bacakanIah bacakanlah; 10:89 AlIah Allah; 10:94 temasuk termasuk;
  10:108 teIah telah; 11:8 lngatlah Ingatlah; 11:77 merek mereka; 12:53 Penyanyang Penyayang;
  12:64 Penyanyang Penyayang; 12:71 darikamu dari kamu; 12:78 oranng orang; 13:28 manjadi menjadi;
  14:17 diminumnnya diminumnya; 14:43 mangangkat mengangkat; 14:47 raaul rasul; 15:12 mamasukkan memasukkan;
  15:31 besama bersama; 16:22 keesaaan keesaan; 16:67 Sesunggguhnya Sesungguhnya; 16:85 puIa pula;
  16:89 Mumammad Muhammad; 17:53 hamha hamba; 17:94 rasuI rasul; 18:30 Sesunggunya Sesungguhnya;
  19:36 sembahIah sembahlah; 21:6 sebeIum sebelum; 21:11 teIah telah; 21:14 zaIim zalim; 21:16 Iangit langit;
  21:36 adaIah adalah; 21:37 perIihatkan perlihatkan; 21:38 sekaIian sekalian; 21:71 seIamatkan selamatkan;
  21:104 panciptaan penciptaan; 23:25 la Ia; 24:25 yag yang; 24:30 pandanganya pandangannya;
  24:33 memginginkan menginginkan; 24:38 Meraka Mereka; 24:51 oran orang; 24:64 mengehui Mengetahui;
  26:164 semeta semesta; 27:11 Pangampun Pengampun; 29:28 pepada kepada; 30:22 demikan demikian;
  32:17 padangan pandangan; 33:5 Panggilah Panggillah; 33:6 mukmim mukmin; 35:12 memakainy,a memakainya,;
  35:14 kemusyirikanmu kemusyrikanmu; 35:34 Pengampum Pengampun; 36:7 kerena karena; 36:19 melampui melampaui;
  36:20 AnNajjar An-Najjar; 36:51 sangkalala sangkakala; 37:19 meIihatnya melihatnya; 37:69 keadaaan keadaan;
  37:84 lngatlah Ingatlah; 39:53 malampaui melampaui; 40:22 demiklan demikian; 40:56 Sesungguhhnya Sesungguhnya;
  40:61 mempunyal mempunyai; 40:68 bekata berkata; 40:83 ketarangan keterangan; 41:48 sesatu sesuatu;
  43:19 malaika malaikat; 43:28 lbrahim Ibrahim; 43:78 memhawa membawa; 45:4 penciptakan penciptaan;
  45:5 dihidupkanNya dihidupkan-Nya; 48:25 yag yang; 52:16 Masukklah Masuklah; 52:21 oranng orang;
  58:22 dimasukan dimasukkan; 70:6 siksaaan siksaan; 72:2 kapada kepada; 78:26 pambalasan pembalasan;
  79:27 penciptaanya penciptaannya; 87:1 Tingi Tinggi; 105:3 kapada kepada
`
  .split(';')
  .map((slip) => slip.trim().split(' '));

/** Fails when a slip is no longer there, so that a new edition cannot be changed unseen. */
export function withoutSlips(ayah: string, translation: string): string {
  return slips
    .filter(([where]) => where === ayah)
    .reduce((text, [, wrong = '', ...right]) => {
      const word = new RegExp(`(?<!\\p{L})${wrong.replace('.', '\\.')}(?!\\p{L})`, 'gu');
      if (!word.test(text)) throw new Error(`The Indonesian translation of ${ayah} no longer has "${wrong}"`);
      return text.replace(word, right.join(' '));
    }, translation);
}
