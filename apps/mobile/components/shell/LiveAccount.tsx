import { isRefusal } from '@sesafar/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackend } from '@/contexts/backend';
import { useNotificationChannel, useSendReadNotices } from '@/hooks/account/use-notifications';
import { useForgetEmployer } from '@/hooks/shell/use-forget-employer';
import { useLiveAnswers } from '@/hooks/shell/use-live-answers';
import { useOutboxes } from '@/hooks/shell/use-outboxes';
import { useApiQuery } from '@/hooks/use-api';
import { useOnline } from '@/hooks/use-online';
import { useUpdateMe } from '@/hooks/use-session';
import { useSocketEvent } from '@/hooks/use-socket';
import { currentLanguage } from '@/lib/i18n';
import { invalidateRoutes } from '@/lib/query-client';
import { keepConnected } from '@/lib/shell/keep-connected';
import { toastError } from '@/lib/toast-error';
import { updateSessionUser, useSession } from '@/stores/session';

/** Keeps what is on screen in step with the server. Mounted once for each signed-in account. */
export function LiveAccount(): null {
  const backend = useBackend();
  const { queryClient } = backend;

  const { data: me, error, isFetchedAfterMount, isSuccess } = useApiQuery('getMe');
  useEffect(() => {
    if (isFetchedAfterMount && isSuccess) updateSessionUser(me);
  }, [me, isFetchedAfterMount, isSuccess]);

  // A suspension drops the socket, and the saved screens alone would not show it.
  useSocketEvent('disconnect', () => void invalidateRoutes(queryClient, ['getMe']));
  useEffect(() => {
    if (isRefusal(error, 'account_suspended')) toastError(error);
  }, [error]);

  // The server writes notifications and mail in the language that the user last used.
  const { mutate: updateMe } = useUpdateMe();
  const online = useOnline();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (online && language !== useSession.getState().user?.language) updateMe({ language: currentLanguage() });
  }, [language, online, updateMe]);

  useLiveAnswers();
  useEffect(() => keepConnected(backend), [backend]);
  useOutboxes();
  useForgetEmployer();
  useNotificationChannel();
  useSendReadNotices();

  return null;
}
