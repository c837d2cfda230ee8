import { createAccountStore } from './account-store';

/** The notifications that were opened here, until the server has been told. */
export const useReadNotices = createAccountStore<{ ids: string[] }>('read-notices', 1, { ids: [] });
