/** The phone app's name in both stores. */
export const APP_ID = 'id.sesafar.app';

/** `sesafar://orders` opens the phone app at `/orders`. */
export const APP_SCHEME = 'sesafar';

/** What the stores list, About shows, and each request tells the server. */
export const APP_VERSION = '1.1.0';
