import type { TravelDocument } from '@sesafar/contract';
import { type CalendarDate, type DocumentState, lastValidDay, type ReadinessCheck, SHOT_YEARS } from '@sesafar/rules';
import type { DocumentPlace } from '@/stores/upload-queue';
import { formatDate } from './dates';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'documents');

/** Sumarni's passport, or with a label, Sumarni's KTP */
export function documentTitle({ traveller: { name }, type }: DocumentPlace, label?: string | null): string {
  return label
    ? i18n.t('title.labelled', { ns: 'upload', name, label })
    : i18n.t(`title.${type}`, { ns: 'upload', name });
}

const arrangedVisas = ['delivered', 'included', 'ordered', 'arranged', 'other_booking', 'visa_refused'] as const;

export interface DocumentLook {
  tag:
    DocumentState | (typeof arrangedVisas)[number] | 'none' | 'needed' | 'queued' | 'expiring' | 'uncertain' | 'lapsed';
  caption: string;
  /** What is wrong, and what would mend it. */
  trouble?: string;
}

function describeAbsence({ finding, dueDate }: Partial<ReadinessCheck>): DocumentLook {
  const arranged = arrangedVisas.find((each) => each === finding);
  if (arranged) return { tag: arranged, caption: t(`visa.${arranged}`) };
  if (finding === 'queued') return { tag: finding, caption: t('waitsForNetwork') };
  if (finding !== 'missing') return { tag: 'none', caption: t('notNeeded') };
  return { tag: 'needed', caption: dueDate ? t('neededBy', { date: formatDate(dueDate) }) : t('needed') };
}

function describeDates(document: TravelDocument, today: CalendarDate): string {
  const { expiryDate, issuedDate, createdAt } = document;
  if (expiryDate && expiryDate === lastValidDay(document))
    return t(expiryDate < today ? 'expired' : 'validUntil', { date: formatDate(expiryDate) });
  return issuedDate ? t('shotOn', { date: formatDate(issuedDate) }) : t('sentOn', { date: formatDate(createdAt) });
}

/** How Documents and Health show a document, or the lack of one. */
export function describeDocument(
  document: TravelDocument | undefined,
  check: ReadinessCheck | undefined,
  today: CalendarDate,
): DocumentLook {
  if (!document) return describeAbsence(check ?? {});
  const { state, expiryDate, rejectReason } = document;
  const { finding, validUntil } = check ?? {};
  const caption = describeDates(document, today);
  if (state === 'rejected') return { tag: state, caption, trouble: rejectReason ?? undefined };
  if (finding === 'same_number') return { tag: 'uncertain', caption, trouble: t('sameNumber') };
  if (finding === 'depends_on_vaccine')
    return { tag: 'uncertain', caption, trouble: t('dependsOnVaccine', SHOT_YEARS) };

  const lastDay = lastValidDay(document);
  if (validUntil && lastDay && lastDay < validUntil) {
    const trouble =
      lastDay === expiryDate ? t('tooShort', { date: formatDate(validUntil) }) : t('shotLapsed', SHOT_YEARS);
    return { tag: 'expiring', caption, trouble: finding === 'queued' ? undefined : trouble };
  }
  const serves = finding === 'fine' || finding === 'uploaded';
  return { tag: !serves && lastDay && lastDay < today ? 'lapsed' : state, caption };
}
