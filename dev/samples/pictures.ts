import sharp from 'sharp';
import { colors } from '@sesafar/design-tokens';
import type { Account } from '../accounts';
import { inProject } from '../environment';
import { html } from '../tools/pages/html';

// Resizing the photos is most of a first run's wait, and grows with their area.
const PHOTO_WIDTH_PX = 900;

const drawn = new Map<string, Promise<Buffer>>();

/** An illustration from ./art, as the JPEG that a partner would upload. */
export function artPhoto(name: string): Promise<Buffer> {
  const photo =
    drawn.get(name) ??
    sharp(inProject(`dev/samples/art/${name}.svg`))
      .resize(PHOTO_WIDTH_PX)
      .jpeg({ quality: 92 })
      .toBuffer();
  drawn.set(name, photo);
  return photo;
}

/** Stands in for the scan of a document, and could not be taken for a real one. */
export function specimenScan(title: string, facts: [label: string, value: string][]): Promise<Buffer> {
  const details = facts.map(
    ([label, value], index) =>
      html`<g transform="translate(210 ${String(116 + 58 * index)})">
        <text font-size="14" fill="${colors.muted}">${label}</text>
        <text y="26" font-size="22" font-weight="bold">${value.toUpperCase()}</text>
      </g>`,
  );
  const { markup } = html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="600"
    height="400"
    font-family="sans-serif"
    fill="${colors.text}"
  >
    <rect width="600" height="400" fill="${colors.cream}" />
    <rect width="600" height="72" fill="${colors.olive}" />
    <text x="30" y="47" font-size="28" fill="${colors.white}">${title}</text>
    <rect x="30" y="106" width="150" height="190" fill="${colors.white}" />
    <circle cx="105" cy="180" r="38" fill="${colors.disabled}" />
    <path d="M42 296a63 66 0 0 1 126 0z" fill="${colors.disabled}" />
    ${details}
    <text x="30" y="368" font-size="22" fill="${colors.wrong}">CONTOH · SPECIMEN</text>
  </svg>`;
  return sharp(Buffer.from(markup)).jpeg().toBuffer();
}

export async function uploadPicture(owner: Account, jpeg: Promise<Buffer>): Promise<string> {
  const { fileKey } = await owner.uploadFile({ file: new Blob([new Uint8Array(await jpeg)], { type: 'image/jpeg' }) });
  return fileKey;
}
