import type { ReturnTo } from '@sesafar/contract';

/** Shows the gateway's own page. Coming back from it proves nothing: only the server knows whether money came. */
export interface PaymentPage {
  returnTo: ReturnTo;
  /** On a phone it settles when the payer is back. A browser leaves the app, and loads it anew on return. */
  open: (url: string) => Promise<void>;
}
