import type { LostCardDetails } from '@sesafar/contract';
import { colors, space } from '@sesafar/design-tokens';
import {
  formatPhone,
  isPhoneField,
  lostCardFields,
  lostCardLabels,
  lostPlea,
  medicalConditionNames,
  type Language,
} from '@sesafar/rules';
import { words } from '../locales';
import { CONTENT_WIDTH, drawPanel, drawRule, makePaper, makeRoom, MARGIN, styles, write, type Paper } from './paper';
import type { TextStyle } from './typeset';

const PLEA_HEIGHT = 128;
const ENTRY_HEIGHT = 46;
const VALUE_WIDTH = 330;

/** A label over its value at the left, and their Arabic at the right. */
function writeEntry(doc: Paper, label: string, value: string, arabic: string, style: TextStyle = styles.title): void {
  makeRoom(doc, ENTRY_HEIGHT);
  const top = doc.y;
  doc.y += space.md;
  write(doc, arabic, style, { align: 'right' });
  doc.y = top + space.xs;
  write(doc, label, styles.label);
  write(doc, value, style, { width: VALUE_WIDTH });
  doc.y += space.xxs;
  drawRule(doc);
}

function writePlea(doc: Paper): void {
  drawPanel(doc, PLEA_HEIGHT, (top) => {
    const inside = { x: MARGIN + space.lg, width: CONTENT_WIDTH - 2 * space.lg };
    doc.y = top + space.md;
    write(doc, lostPlea.title.id, styles.figure, inside);
    doc.y = top + space.md;
    write(doc, lostPlea.title.ar, styles.figure, { ...inside, align: 'right' });
    write(doc, lostPlea.request.ar, styles.title, { ...inside, align: 'right' });
    doc.y += space.sm;
    write(doc, lostPlea.request.id, styles.value, inside);
    write(doc, `${lostPlea.title.en}. ${lostPlea.request.en}`, styles.body, inside);
  });
}

export function lostCardPdf({ card, language }: { card: LostCardDetails; language: Language }): Promise<Buffer> {
  return makePaper(
    { kind: lostPlea.title[language], code: card.name, language, footnote: words[language].groups.cardFootnote },
    (doc) => {
      writePlea(doc);
      for (const field of lostCardFields.filter((each) => card[each])) {
        const label = lostCardLabels[field];
        const value = isPhoneField(field) ? formatPhone(card[field]) : card[field].replace(/\s+/g, ' ');
        writeEntry(doc, `${label.id} · ${label.en}`, value, label.ar);
      }
      for (const name of card.conditions.map((condition) => medicalConditionNames[condition]))
        writeEntry(doc, name.en, name.id, name.ar, { ...styles.title, color: colors.wrong });
    },
  );
}
