/** Starts the worker that `npm run build` writes. It waits for the page, so that its download slows no first visit. */
export function saveForOffline(): void {
  // A page on plain HTTP has no service workers, and a private window may refuse one. The app then works online only.
  addEventListener('load', () => void navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined));
}
