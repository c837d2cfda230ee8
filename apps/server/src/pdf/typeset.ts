import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import bidiFactory from 'bidi-js';
import { create as parseFont } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

/** Parsing a font is most of a PDF's cost, so it is done once. pdfkit takes a parsed font, though its types omit that. */
const load = (file: string): PDFKit.Mixins.PDFFontSource =>
  parseFont(readFileSync(resolve(file))) as unknown as PDFKit.Mixins.PDFFontSource;

const faces = {
  regular: load('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  strong: load('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
  /** Only for our own words: it has few letters beyond Latin. */
  title: load('@expo-google-fonts/fahkwang/Fahkwang_700Bold.ttf'),
  arabic: load('@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf'),
};

export function registerFaces(doc: PDFKit.PDFDocument): void {
  for (const [name, font] of Object.entries(faces)) doc.registerFont(name, font);
}

export interface TextStyle {
  face: Exclude<keyof typeof faces, 'arabic'>;
  size: number;
  color: string;
}

const bidi = bidiFactory();

// Scheherazade draws small for its size.
const ARABIC_ENLARGEMENT = 1.25;
const ARABIC = /\p{Script_Extensions=Arabic}/u;
const PIECES = /(?:(?=\p{L})\p{Script_Extensions=Arabic}\p{M}*)+|\P{M}\p{M}*/gu;
const INVISIBLE_OR_EMOJI = /[\p{Default_Ignorable_Code_Point}\p{Emoji_Presentation}]/gu;
// Spelled out, a phrase that is written as one sign (ﷺ) would be eighteen letters.
const ALL_BUT_PHRASES = /[^\ufdfa\ufdfb]+/g;
const BEYOND_OUR_FONTS =
  /[^\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script_Extensions=Arabic}\n -~¡-ÿ‐-…−]+/gu;

/** Any other script is spelled in Latin letters, as a passport spells it, in place of a row of empty boxes. */
function printable(text: string): string {
  return text
    .replace(ALL_BUT_PHRASES, (run) => run.normalize('NFKC'))
    .replace(INVISIBLE_OR_EMOJI, '')
    .replace(/[^\S\n]/g, ' ')
    .replace(BEYOND_OUR_FONTS, (run) => anyAscii(run));
}

/** pdfkit joins the letters of one Arabic word, but cannot order a line that runs both ways. These are left to right. */
function visualPieces(line: string): string[] {
  if (!ARABIC.test(line)) return [line];
  const levels = bidi.getEmbeddingLevels(line);
  const mirrored = bidi.getMirroredCharactersMap(line, levels.levels);
  const starts = new Map([...line.matchAll(PIECES)].map((piece) => [piece.index, piece[0]]));
  return bidi.getReorderedIndices(line, levels).flatMap((index) => mirrored.get(index) ?? starts.get(index) ?? []);
}

function setFont(doc: PDFKit.PDFDocument, piece: string, { face, size }: TextStyle): PDFKit.PDFDocument {
  return ARABIC.test(piece) ? doc.font('arabic', size * ARABIC_ENLARGEMENT) : doc.font(face, size);
}

export function widthOf(doc: PDFKit.PDFDocument, line: string, style: TextStyle): number {
  return visualPieces(line).reduce((sum, piece) => sum + setFont(doc, piece, style).widthOfString(piece), 0);
}

export function breakIntoLines(doc: PDFKit.PDFDocument, text: string, style: TextStyle, width: number): string[] {
  return printable(text)
    .split('\n')
    .flatMap((paragraph) => {
      const words = (paragraph.match(/\S+ ?/g) ?? []).flatMap((word) =>
        widthOf(doc, word, style) > width ? [...word] : word,
      );
      const lines = [''];
      let used = 0;
      for (const word of words) {
        if (used + widthOf(doc, word.trimEnd(), style) > width) {
          lines.push('');
          used = 0;
        }
        lines[lines.length - 1] += word;
        used += widthOf(doc, word, style);
      }
      return lines.map((line) => line.trim());
    });
}

export function drawLine(
  doc: PDFKit.PDFDocument,
  line: string,
  style: TextStyle,
  start: { x: number; baseline: number },
): void {
  let { x } = start;
  for (const piece of visualPieces(line)) {
    setFont(doc, piece, style)
      .fillColor(style.color)
      .text(piece, x, start.baseline, { lineBreak: false, baseline: 'alphabetic' });
    x += doc.widthOfString(piece);
  }
}
