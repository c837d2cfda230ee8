import type { LostCardDetails } from '@sesafar/contract';
import { colors, space } from '@sesafar/design-tokens';
import {
  fieldsBesideStays,
  formatPhone,
  hotelLabel,
  isPhoneField,
  lostCardLabels,
  lostPlea,
  medicalConditionNames,
  stayLabels,
  type Language,
} from '@sesafar/rules';
import { words } from '../locales';
import { describeDays } from '../locales/describe-days';
import { CONTENT_WIDTH, drawPanel, drawRule, makePaper, makeRoom, MARGIN, styles, write, type Paper } from './paper';
import type { TextStyle } from './typeset';

const PLEA_HEIGHT = 128;
const ENTRY_HEIGHT = 46;
const VALUE_WIDTH = 330;

const { days } = describeDays('en-GB');

interface Entry {
  label: string;
  value: string;
  arabic: string;
  style?: TextStyle;
  /** Small, under the value. */
  detail?: string;
}

/** A label over its value at the left, and their Arabic at the right. */
function writeEntry(doc: Paper, { label, value, arabic, style = styles.title, detail }: Entry): void {
  makeRoom(doc, detail === undefined ? ENTRY_HEIGHT : 2 * ENTRY_HEIGHT);
  const { y: top, page } = doc;
  doc.y += space.md;
  write(doc, arabic, style, { x: MARGIN + VALUE_WIDTH, align: 'right' });
  const arabicEnd = doc.y;
  if (doc.page === page) doc.y = top + space.xs;
  write(doc, label, styles.label, { width: VALUE_WIDTH });
  write(doc, value, style, { width: VALUE_WIDTH });
  if (detail) write(doc, detail, styles.body, { width: VALUE_WIDTH });
  doc.y = Math.max(doc.y, doc.page === page ? arabicEnd : 0) + space.xxs;
  drawRule(doc);
}

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function stayEntry(stay: NonNullable<LostCardDetails['stays']>[number]): Entry {
  const { name, city, arabicName, room, address } = stay;
  const label = hotelLabel(city);
  const detail = [room && `${stayLabels.room.id} · ${stayLabels.room.en} ${room}`, address].filter(Boolean).join(', ');
  return {
    label: `${label.id} · ${oneLine(days(stay))}`,
    value: name,
    arabic: oneLine(arabicName || label.ar),
    detail: oneLine(detail),
  };
}

function entriesOf(card: LostCardDetails): Entry[] {
  const fields = fieldsBesideStays(card).map((field) => {
    const label = lostCardLabels[field];
    const value = isPhoneField(field) ? formatPhone(card[field]) : oneLine(card[field]);
    return { field, label: `${label.id} · ${label.en}`, value, arabic: label.ar };
  });
  const whoToCall = fields.filter(({ field }) => field === 'name' || field.startsWith('leader'));
  const conditions = card.conditions
    .map((condition) => medicalConditionNames[condition])
    .map(({ en, id, ar }) => ({ label: en, value: id, arabic: ar, style: { ...styles.title, color: colors.wrong } }));
  return [...whoToCall, ...(card.stays ?? []).map(stayEntry), ...fields.slice(whoToCall.length), ...conditions];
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

/** Each card begins a page. */
export function lostCardsPdf({
  cards,
  language,
  title,
}: {
  cards: LostCardDetails[];
  language: Language;
  title: string;
}): Promise<Buffer> {
  return makePaper(
    { kind: lostPlea.title[language], code: title, language, footnote: words[language].groups.cardFootnote },
    (doc) => {
      for (const [index, card] of cards.entries()) {
        if (index > 0) doc.addPage();
        writePlea(doc);
        for (const entry of entriesOf(card)) writeEntry(doc, entry);
      }
    },
  );
}

export function lostCardPdf({ card, language }: { card: LostCardDetails; language: Language }): Promise<Buffer> {
  return lostCardsPdf({ cards: [card], language, title: card.name });
}
