import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { Refusal, type PictureSize } from '@sesafar/contract';

export type PictureFormat = 'jpeg' | 'png';

// A camera's JPEG is shrunk while it is read. A progressive one is held whole first, as a PNG may be.
const MAX_MEGAPIXELS = { shrunk: 110, whole: 25 };
// An A4 page at 200 dots an inch, where the small print is still clear.
const STORED_SIDE_PX = 2400;
const PUBLIC_SIDE_PX: Record<PictureSize, number> = { card: 640, full: 1600 };
// ThumbHash takes nothing larger.
const PLACEHOLDER_SIDE_PX = 100;
const STORED_QUALITY = 88;

// Each picture is read once, so a cache or more threads would only hold on to memory.
sharp.cache(false);
sharp.concurrency(1);

function within(source: string, sidePx: number): Sharp {
  // Phone cameras write harmless oddities that the default, 'warning', refuses.
  return sharp(source, { failOn: 'error' }).resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true });
}

function refuseUnreadable(): never {
  throw new Refusal(
    'file_type',
    { reason: 'unreadable' },
    'The picture is damaged and cannot be read. Take or save it again',
  );
}

/** Draws the picture anew: upright, and without the place, time and camera that the original may name. */
export async function redrawPicture(path: string, format: PictureFormat, toPath: string): Promise<void> {
  const { width, height, isProgressive } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  const maxMegapixels = MAX_MEGAPIXELS[format === 'jpeg' && !isProgressive ? 'shrunk' : 'whole'];
  if (width * height > maxMegapixels * 1e6) {
    throw new Refusal(
      'file_too_large',
      { reason: 'pixels', maxMegapixels },
      `The picture is over ${maxMegapixels} megapixels`,
    );
  }
  const upright = within(path, STORED_SIDE_PX).autoOrient();
  // Optimised coding would hold the whole picture in memory to save a few percent.
  const encoded = format === 'jpeg' ? upright.jpeg({ quality: STORED_QUALITY, optimiseCoding: false }) : upright.png();
  await encoded.toFile(toPath).catch(async (error: unknown) => {
    // sharp does not say which side failed. If the picture reads without the writing, the fault is the disk's.
    await within(path, PLACEHOLDER_SIDE_PX).raw().toBuffer().catch(refuseUnreadable);
    throw error;
  });
}

export async function resizePicture(path: string, size: PictureSize, toPath: string): Promise<void> {
  await within(path, PUBLIC_SIDE_PX[size]).webp({ effort: 2 }).toFile(toPath);
}

/** A blur of the picture in about 30 characters, for the app to draw while it loads. */
export async function placeholderOf(path: string): Promise<string> {
  const { data, info } = await within(path, PLACEHOLDER_SIDE_PX)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
