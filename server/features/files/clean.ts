// Checks an upload by its bytes. Pictures come out upright and without their metadata, GPS included.

import { readFile } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { invalid, tooLarge, wrongType } from '@server/platform/http/refusal';

export interface CleanFile {
  mediaType: string;
  extension: string;
  full: Buffer;
  thumb?: Buffer;
}

const pictureTypes = ['image/jpeg', 'image/png', 'image/apng', 'image/webp', 'image/gif'];
const MOST_PIXELS = 64_000_000;
const FULL_EDGE = 2048;
const THUMB_EDGE = 640;

// Each picture is read once, so libvips' cache would only hold memory.
sharp.cache(false);

const damaged = () =>
  invalid('file', 'That file is damaged or incomplete. Save it again and retry.');
const within = (edge: number) =>
  ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

async function cleanPicture(path: string, format: 'png' | 'jpeg'): Promise<CleanFile> {
  // Phones write JPEGs that raise harmless decoder warnings, which sharp refuses by default.
  const picture = sharp(path, { failOn: 'truncated', limitInputPixels: MOST_PIXELS });
  const full = await picture
    .autoOrient()
    .resize(within(FULL_EDGE))
    .flatten({ background: 'white' })
    .toFormat(format)
    .toBuffer()
    .catch((error: Error) => {
      throw error.message.includes('pixel limit')
        ? tooLarge('That picture is over 64 megapixels. Choose a smaller one.')
        : damaged();
    });
  const thumb = await sharp(full).resize(within(THUMB_EDGE)).jpeg().toBuffer();
  return { mediaType: `image/${format}`, extension: format === 'png' ? 'png' : 'jpg', full, thumb };
}

async function cleanPdf(path: string): Promise<CleanFile> {
  const full = await readFile(path);
  if (!full.includes('%%EOF', -4096)) throw damaged();
  return { mediaType: 'application/pdf', extension: 'pdf', full };
}

export async function cleanFile(path: string) {
  const mediaType = (await fileTypeFromFile(path))?.mime ?? '';
  if (mediaType === 'application/pdf') return cleanPdf(path);
  if (pictureTypes.includes(mediaType)) {
    return cleanPicture(path, mediaType === 'image/png' ? 'png' : 'jpeg');
  }
  throw wrongType(
    mediaType.startsWith('image/hei')
      ? "HEIC photos can't be read here. Save it as a JPEG and try again."
      : "That isn't a picture or a PDF. Use a JPEG, PNG, WebP, GIF or PDF file."
  );
}
