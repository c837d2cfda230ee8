import {
  documentCheck,
  type DocumentType,
  documentTypes,
  isOpenCheck,
  type ReadinessCheck,
  wantsDocument,
} from '@sesafar/rules';
import { useApiList } from '@/hooks/use-api';
import { useDocuments, useTravellers } from '@/hooks/use-party';
import { useToday, useTrips } from '@/hooks/use-trips';

/** Where a traveller's document stands: as readiness has it, or else as an order that is on no trip does. */
export function useDocumentCheck(): (travellerId: string, type: DocumentType) => ReadinessCheck | undefined {
  const today = useToday();
  const trips = useTrips().data ?? [];
  const documents = useDocuments().data ?? [];
  const problems = (useApiList('listOrders', { tab: 'active' }).data?.items ?? [])
    .filter(({ category }) => category === 'extra')
    .flatMap((order) => [...order.documentProblems, ...order.documentTasks]);

  return (travellerId, type) => {
    const held = documents.filter((document) => document.travellerId === travellerId);
    const check = documentCheck(trips, held, { travellerId, type }, today);
    const { reason, validUntil } =
      problems.find((each) => each.travellerId === travellerId && each.type === type) ?? {};
    if (!reason || reason === 'not_ready' || (check && isOpenCheck(check))) return check;
    return { step: type, finding: reason, validUntil };
  };
}

/** The documents that wait for the user. */
export function useDocumentWants(): { travellerId: string; type: DocumentType }[] {
  const checkOf = useDocumentCheck();
  return (useTravellers().data ?? []).flatMap(({ id }) =>
    documentTypes.filter((type) => wantsDocument(checkOf(id, type))).map((type) => ({ travellerId: id, type })),
  );
}
