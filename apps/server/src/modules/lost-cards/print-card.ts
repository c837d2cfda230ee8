import type { LostCardDetails } from '@sesafar/contract';
import { colors, space, strokes } from '@sesafar/design-tokens';
import {
  fileNameOf,
  formatPhone,
  HOUR_MS,
  isPhoneField,
  lostCardFields,
  lostCardLabels,
  lostPlea,
  medicalConditionNames,
  type CardPhrase,
} from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { CONTENT_WIDTH, drawPanel, makePaper, MARGIN, styles, write, type Paper } from '../../pdf/paper';
import type { TextStyle } from '../../pdf/typeset';
import { spend, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';

const PRINTS: RateLimit = { name: 'lost_cards', times: 200, perMs: HOUR_MS };
const PLEA_HEIGHT = 128;
const mediaType = 'application/pdf';

/** Indonesian and English at the left, and Arabic at the right of the same line. */
function writePhrase(doc: Paper, { ar, id, en }: CardPhrase, style: TextStyle): void {
  const top = doc.y;
  doc.y += styles.title.size - style.size;
  write(doc, [...new Set([id, en])].join(' · '), style);
  doc.y = top;
  write(doc, ar, { ...styles.title, color: style.color }, { align: 'right' });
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

/** Nothing of the card is stored: its medical notes live on the user's device. */
export async function printLostCard(
  { db }: Services,
  { id, language }: Viewer,
  card: LostCardDetails,
): Promise<Download> {
  await spend(db, PRINTS, id);
  const kind = lostPlea.title[language];
  const body = await makePaper(
    { kind, code: card.name, language, footnote: words[language].groups.cardFootnote },
    (doc) => {
      writePlea(doc);
      for (const field of lostCardFields.filter((each) => card[each])) {
        writePhrase(doc, lostCardLabels[field], styles.label);
        write(doc, isPhoneField(field) ? formatPhone(card[field]) : card[field].replace(/\s+/g, ' '), styles.title);
        doc
          .moveTo(MARGIN, doc.y)
          .lineTo(MARGIN + CONTENT_WIDTH, doc.y)
          .lineWidth(strokes.hairline)
          .stroke(colors.rule);
      }
      for (const condition of card.conditions)
        writePhrase(doc, medicalConditionNames[condition], { ...styles.value, color: colors.wrong });
    },
  );
  return { mediaType, fileName: fileNameOf(`${kind} ${card.name}`, mediaType), body };
}
