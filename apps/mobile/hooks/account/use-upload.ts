import { Refusal } from '@sesafar/contract';
import { MAX_FILE_BYTES } from '@sesafar/rules';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useBackend } from '@/contexts/backend';
import type { PickedFile } from '@/platform/types/file-picker';

/** Sends a file and answers with its `fileKey`. `progress` runs from 0 to 1. Leaving the screen stops it. */
export function useUpload(): UseMutationResult<string, Error, PickedFile> & {
  progress: number;
} {
  const { upload } = useBackend();
  const [progress, setProgress] = useState(0);
  // A retry of the step after an upload must name the same key, or it would count as a new request.
  const [sentKeys] = useState(() => new Map<PickedFile['uri'], string>());
  const sending = useRef<AbortController>(null);
  useEffect(() => () => sending.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn(file: PickedFile) {
      if (file.sizeBytes > MAX_FILE_BYTES) throw new Refusal('file_too_large');
      setProgress(0);
      sending.current = new AbortController();
      const fileKey =
        sentKeys.get(file.uri) ?? (await upload(file, { signal: sending.current.signal, onProgress: setProgress }));
      sentKeys.set(file.uri, fileKey);
      setProgress(1);
      return fileKey;
    },
  });
  return { ...mutation, progress };
}
