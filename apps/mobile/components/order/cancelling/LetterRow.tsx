import type { Input } from '@sesafar/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FileViewer } from '@/components/account/files/FileViewer';
import { ListRow, Spinner } from '@/components/ui';
import { useApi } from '@/hooks/use-api';
import { toastError } from '@/lib/toast-error';

/** A doctor's letter. It is fetched before its viewer opens, since only the file says whether it is a picture or a PDF. */
export function LetterRow(request: Input<'getCancelLetter'>): ReactElement {
  const { t } = useTranslation('moves');
  const api = useApi();
  const {
    data: letter,
    mutate,
    reset,
    isPending,
  } = useMutation({
    mutationFn: () => api.getCancelLetter(request),
    onError: (error: Error) => toastError(error),
  });
  const title = t('ask.letter');
  return (
    <>
      <ListRow
        icon="medkit"
        title={title}
        trailing={isPending && <Spinner />}
        disabled={isPending}
        onPress={() => mutate()}
      />
      {letter && (
        <FileViewer
          file={{
            id: `letter-${request.requestId}`,
            title,
            mediaType: letter.type,
            temporary: true,
            download: () => Promise.resolve(letter),
          }}
          onClose={reset}
        />
      )}
    </>
  );
}
