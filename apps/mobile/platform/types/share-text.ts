/** Hands text to another app, or to the clipboard where the device has no share sheet. `path` adds a link to that screen. */
export type ShareText = (text: string, path?: string) => Promise<'offered' | 'copied'>;
