import type { Input } from '@sesafar/contract';
import { createAccountStore } from './account-store';

export const blankBroadcast: Input<'sendBroadcast'> = {
  title: '',
  body: '',
  audience: 'everyone',
  target: '/notifications',
};

export const useBroadcastDraft = createAccountStore('broadcast-draft', 1, {
  draft: blankBroadcast,
  /** Names the draft's `slotId`. */
  departureName: '',
});
