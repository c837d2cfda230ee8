import type { DocumentProblem } from '@sesafar/contract';
import { documentFaults, type DocumentNeeds, type HeldDocument } from '@sesafar/rules';

export interface DocumentedTraveller {
  id: string;
  userId: string;
  name: string;
  documents: HeldDocument[];
}

/** What a relational query must fetch of a traveller's documents for `documentProblems`. */
export const heldDocuments = { columns: { type: true, state: true, expiryDate: true } } as const;

/** Without `inDetail`, tells only whether the documents pass. */
export function documentProblems(
  traveller: DocumentedTraveller,
  needs: DocumentNeeds,
  inDetail: boolean,
): DocumentProblem[] {
  const faults = documentFaults(traveller.documents, needs);
  const told = inDetail || faults.length === 0 ? faults : [{ reason: 'not_ready' as const }];
  return told.map((fault) => ({ ...fault, travellerId: traveller.id, travellerName: traveller.name }));
}
