/** No answer came, so the request may or may not have taken effect. */
export class ConnectionError extends Error {
  readonly reason: 'offline' | 'timeout' | 'unanswered';

  constructor(reason: ConnectionError['reason'], options?: ErrorOptions) {
    super(`No answer from the server: ${reason}`, options);
    this.reason = reason;
  }
}
