export const PDF = 'application/pdf';
export const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const ZIP = 'application/zip';

const extensions: Record<string, string> = {
  'image/jpeg': '.jpg',
  'image/png': '.png',
  [PDF]: '.pdf',
  'application/json': '.json',
  'text/calendar': '.ics',
  [XLSX]: '.xlsx',
  [ZIP]: '.zip',
};

/** A name that any file system takes, whatever was typed, ending in the extension of what the file really is. */
export function fileNameOf(title: string, mediaType: string): string {
  const stem = title
    .replace(/\.(jpe?g|png|pdf)$/i, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')
    .replace(/^-|-$/g, '');
  return (stem || 'file') + (extensions[mediaType] ?? '');
}
