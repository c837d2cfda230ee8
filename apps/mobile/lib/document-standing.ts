import type { Order, TravelDocument } from '@sesafar/contract';
import { type DocumentType, documentTypes, isMendable } from '@sesafar/rules';
import type { DocumentPlace } from '@/stores/upload-queue';
import { i18n } from './i18n';
import type { TripReadiness } from './planned-order';

/** Sumarni's passport */
export function documentTitle({ traveller: { name }, type }: DocumentPlace): string {
  return i18n.t(`title.${type}`, { ns: 'upload', name });
}

/** A document that waits for the user. */
export interface DocumentWant {
  travellerId: string;
  type: DocumentType;
  /** The day that the one on file falls short of. */
  validUntil?: string;
}

/** What the next trip lacks, what stands in the way of any other order, and whatever was rejected: each once. */
export function documentWants(
  readiness: TripReadiness | null | undefined,
  orders: readonly Order[] = [],
  documents: readonly TravelDocument[] = [],
): DocumentWant[] {
  const forTheTrip = (readiness?.checklists ?? [])
    .flatMap(({ checks }) => checks)
    .filter(isMendable)
    .flatMap(({ step, traveller, validUntil }) =>
      isDocumentType(step) ? [{ travellerId: traveller.id, type: step, validUntil }] : [],
    );
  const forOrders = orders
    .flatMap((order) => order.documentProblems)
    .flatMap(({ type, ...problem }) => (type ? [{ ...problem, type }] : []));
  const rejected = documents.filter(({ state }) => state === 'rejected');
  const wants: DocumentWant[] = [...rejected, ...forTheTrip, ...forOrders];
  return [...new Map(wants.map((want) => [`${want.travellerId} ${want.type}`, want])).values()];
}

export function isDocumentType(step: string): step is DocumentType {
  return documentTypes.some((type) => type === step);
}
