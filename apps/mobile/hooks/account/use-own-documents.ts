import { MAX_PAGE_SIZE } from '@sesafar/rules';
import { type ApiQuery, useApiQuery } from '@/hooks/use-api';
import { useIsBooker, useUser } from '@/hooks/use-session';

/** Has no data for a guest, a partner or an admin, who hold no documents. */
export function useOwnDocuments(): ApiQuery<'listDocuments'> {
  const user = useUser();
  return useApiQuery('listDocuments', { travellerId: user?.id, limit: MAX_PAGE_SIZE }, { enabled: useIsBooker() });
}
