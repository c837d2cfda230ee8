import type { Input } from '@sesafar/contract';
import { createAccountStore } from './account-store';

export type RollSheet = Required<Input<'saveRollCall'>>;

/** What a leader has done in roll calls that the server has not had yet, oldest first. */
export const useRollSheets = createAccountStore<{ sheets: RollSheet[] }>('roll-sheets', 1, { sheets: [] });
