export interface WelcomeFooterProps {
  /** Where the code went, once one has been sent. */
  target?: string;
  /** Types into the form on show, an e-mail address or the code, and submits it. */
  fill: (text: string) => void;
}
