import type { RefusalBody, Traveller } from '@sesafar/contract';
import type { DocumentType } from '@sesafar/rules';
import { create } from 'zustand';
import type { PickedFile } from '@/platform/types/file-picker';
import { createAccountStore } from './account-store';

/** Which document of whom. */
export interface DocumentPlace {
  traveller: Pick<Traveller, 'id' | 'name'>;
  type: DocumentType;
}

export type DocumentDetails = Partial<Record<'passportNo' | 'expiryDate' | 'issuedDate' | 'label', string | null>>;

export interface QueuedUpload extends DocumentPlace {
  /** Also its Idempotency-Key, so that it is filed once however often it is tried. */
  id: string;
  details: DocumentDetails;
  file: PickedFile;
  /** The version that was on file when this one was chosen, or null for none. Without it, any version is replaced. */
  replaces?: string | null;
  /** Known once the server has the bytes. */
  fileKey?: string;
  /** Why it will not be tried again. It stays on show until the user has seen that. */
  refusal?: RefusalBody;
}

interface UploadQueue {
  /** Oldest first. */
  uploads: QueuedUpload[];
  /** The form that waits behind the camera, where Android may end the app to free memory. */
  formBehindCamera: (DocumentPlace & { details: DocumentDetails; otherId?: string | null }) | null;
}

export const useUploadQueue = createAccountStore<UploadQueue>('upload-queue', 1, {
  uploads: [],
  formBehindCamera: null,
});

interface QueueProgress {
  /** The upload that is on its way, and how far it is, from 0 to 1. */
  id: string | null;
  fraction: number;
  /** The upload whose form is still open, and will itself say how it went. */
  awaitedId: string | null;
}

export const useQueueProgress = create<QueueProgress>(() => ({ id: null, fraction: 0, awaitedId: null }));

export function changeUpload(id: string, changes: Partial<QueuedUpload>): void {
  useUploadQueue.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}
