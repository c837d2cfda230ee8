/** No answer came, so the request may or may not have taken effect. */
export class ConnectionError extends Error {
  readonly reason: 'offline' | 'timeout';

  constructor(reason: 'offline' | 'timeout', options?: ErrorOptions) {
    super(`No answer from the server: ${reason}`, options);
    this.reason = reason;
  }
}
