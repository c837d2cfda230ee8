import { isRefusal, topicsChangedBy } from '@sesafar/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useBackend } from '@/contexts/backend';
import { useServices } from '@/contexts/services';
import { usePrivateFolder } from '@/hooks/account/use-private-files';
import { dequeue, sendQueued } from '@/lib/account/queued-uploads';
import { documentTitle } from '@/lib/document-standing';
import { isUndecided } from '@/lib/idempotency';
import { invalidateTopics } from '@/lib/query-client';
import type { PickedFile } from '@/platform/types/file-picker';
import { changeUpload, useQueueProgress, useUploadQueue, type QueuedUpload } from '@/stores/upload-queue';
import { UploadSheet } from './UploadSheet';

function Sender({ upload }: { upload: QueuedUpload }): null {
  const { t } = useTranslation('documents');
  const backend = useBackend();
  const folder = usePrivateFolder();
  const title = documentTitle(upload, upload.details.label);
  const formIsOpen = (): boolean => useQueueProgress.getState().awaitedId === upload.id;

  async function send(signal: AbortSignal): Promise<null> {
    try {
      await sendQueued(backend, folder, upload.id, signal);
      if (signal.aborted) return null;
      await invalidateTopics(backend.queryClient, topicsChangedBy('addDocument'));
      if (!formIsOpen()) toast(t('arrived', { title }));
      await dequeue(folder, upload);
    } catch (error) {
      if (!isRefusal(error) || isUndecided(error) || signal.aborted) throw error;
      const onPress = (): void => router.navigate(`/documents?traveller=${upload.traveller.id}`);
      if (!formIsOpen()) toast(t('notSent', { title }), { tone: 'wrong', action: { label: t('seeWhy'), onPress } });
      changeUpload(upload.id, { refusal: error.toJSON() });
      void invalidateTopics(backend.queryClient, ['documents']);
    }
    return null;
  }

  // A query waits for the network and retries with backoff. Unlike a mutation, it also stops on a discard or a sign-out.
  useQuery({ queryKey: ['queued-upload', upload.id], queryFn: ({ signal }) => send(signal), retry: true, gcTime: 0 });
  return null;
}

/** Brings back the form that was open behind the camera when the app last ended. */
function ResumedForm(): ReactElement | null {
  const { recoverPhoto } = useServices().filePicker;
  const [form, setForm] = useState(useUploadQueue.getState().formBehindCamera);
  const [photo, setPhoto] = useState<PickedFile | null | undefined>(recoverPhoto ? undefined : null);
  useEffect(() => {
    if (form) recoverPhoto?.().then(setPhoto, () => setPhoto(null));
  }, [form, recoverPhoto]);

  function close(): void {
    useUploadQueue.setState({ formBehindCamera: null });
    setForm(null);
  }

  if (!form || photo === undefined) return null;
  return (
    <UploadSheet
      traveller={form.traveller}
      type={form.type}
      otherId={form.otherId}
      resumed={{ details: form.details, photo }}
      onClose={close}
    />
  );
}

/** Sends queued documents one at a time, whichever screen is open. */
export function UploadQueue(): ReactElement {
  const next = useUploadQueue(({ uploads }) => uploads.find(({ refusal }) => !refusal));
  return (
    <>
      {next && <Sender key={next.id} upload={next} />}
      <ResumedForm />
    </>
  );
}
