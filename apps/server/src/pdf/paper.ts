import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { colors, radii, space, strokes } from '@sesafar/design-tokens';
import type { Language } from '@sesafar/rules';
import { breakIntoLines, drawLine, registerFaces, widthOf, type TextStyle } from './typeset';

export type Paper = PDFKit.PDFDocument;

// In points, on A4.
const PAGE_WIDTH = 595.28;
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const HEAD_HEIGHT = 92;
const SEAL_SIDE = 56;
const LABEL_WIDTH = 150;
const LINE_SPACING = 1.45;
const BRAND = 'Sesafar';
const SEAL = createRequire(import.meta.url).resolve('@sesafar/server/src/pdf/seal.png');

export const styles = {
  brand: { face: 'title', size: 24, color: colors.white },
  kind: { face: 'title', size: 15, color: colors.cream },
  figure: { face: 'strong', size: 28, color: colors.text },
  title: { face: 'strong', size: 16, color: colors.text },
  heading: { face: 'title', size: 13, color: colors.text },
  value: { face: 'strong', size: 11, color: colors.text },
  body: { face: 'regular', size: 11, color: colors.text },
  label: { face: 'regular', size: 11, color: colors.muted },
  footnote: { face: 'regular', size: 9, color: colors.muted },
} as const satisfies Record<string, TextStyle>;

interface Place {
  x?: number;
  width?: number;
  align?: 'left' | 'right';
}

export function makeRoom(doc: Paper, height: number): void {
  if (doc.y + height > doc.page.maxY()) doc.addPage();
}

/** Writes downwards from `doc.y`, on as many pages as it takes. */
export function write(doc: Paper, text: string, style: TextStyle, place: Place = {}): void {
  const { x = MARGIN, width = PAGE_WIDTH - MARGIN - x, align } = place;
  const lineHeight = style.size * LINE_SPACING;
  for (const line of breakIntoLines(doc, text, style, width)) {
    makeRoom(doc, lineHeight);
    const top = doc.y;
    drawLine(doc, line, style, {
      x: align === 'right' ? x + width - widthOf(doc, line, style) : x,
      baseline: top + style.size,
    });
    doc.y = top + lineHeight;
  }
}

export function writeHeading(doc: Paper, text: string): void {
  doc.y += space.xl;
  makeRoom(doc, 4 * styles.heading.size);
  write(doc, text, styles.heading);
}

/** Left out when there is nothing to say. */
export function writePassage(doc: Paper, heading: string, text: string): void {
  if (!text) return;
  writeHeading(doc, heading);
  doc.y += space.xs;
  write(doc, text, styles.body);
}

export function drawRule(doc: Paper): void {
  doc
    .moveTo(MARGIN, doc.y)
    .lineTo(MARGIN + CONTENT_WIDTH, doc.y)
    .lineWidth(strokes.hairline)
    .stroke(colors.rule);
}

/** Ruled rows, each a label of one line and its value. */
export function writeRows(
  doc: Paper,
  rows: [label: string, value: string][],
  values: Place = { x: MARGIN + LABEL_WIDTH },
): void {
  for (const [label, value] of rows) {
    makeRoom(doc, space.xxl);
    const top = (doc.y += space.sm);
    write(doc, label, styles.label);
    doc.y = top;
    write(doc, value, styles.value, values);
    doc.y += space.xs + space.xxs;
    drawRule(doc);
  }
}

/** The cream panel under the head. `fill` draws inside it, from `top`. */
export function drawPanel(doc: Paper, height: number, fill: (top: number) => void): void {
  const top = doc.y;
  doc
    .roundedRect(MARGIN, top, CONTENT_WIDTH, height, radii.banner)
    .lineWidth(strokes.outline)
    .fillAndStroke(colors.pale, colors.olive);
  fill(top);
  doc.y = top + height + space.xl;
}

type Styled = [line: string, style: TextStyle];

function drawEnds(doc: Paper, baseline: number, left: Styled, right: Styled, indent = 0): void {
  drawLine(doc, ...left, { x: MARGIN + indent, baseline });
  drawLine(doc, ...right, { x: PAGE_WIDTH - MARGIN - widthOf(doc, ...right), baseline });
}

interface PaperDetails {
  kind: string;
  code: string;
  language: Language;
  footnote: string;
}

export function makePaper(
  { kind, code, language, footnote }: PaperDetails,
  fill: (doc: Paper) => void,
): Promise<Buffer> {
  const doc = new PDFDocument({
    size: 'A4',
    bufferPages: true,
    margin: MARGIN,
    lang: language,
    displayTitle: true,
    info: { Title: `${kind} ${code}`, Author: BRAND },
  });
  registerFaces(doc);
  doc.rect(0, 0, PAGE_WIDTH, HEAD_HEIGHT).fill(colors.olive);
  doc.image(SEAL, MARGIN, (HEAD_HEIGHT - SEAL_SIDE) / 2, { width: SEAL_SIDE });
  drawEnds(doc, HEAD_HEIGHT / 2 + space.sm, [BRAND, styles.brand], [kind, styles.kind], SEAL_SIDE + space.md);
  doc.y = HEAD_HEIGHT + space.xxl;
  fill(doc);
  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    drawEnds(
      doc,
      doc.page.height - space.xxl,
      [footnote, styles.footnote],
      [`${code} · ${page + 1}/${count}`, styles.footnote],
    );
  }
  doc.end();
  return buffer(doc);
}
