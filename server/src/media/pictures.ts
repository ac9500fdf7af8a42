import { buffer } from 'node:stream/consumers';
import { ApiError } from '@lamppost/core';
import sharp, { type Sharp } from 'sharp';
import type { Upload } from '../platform/feature';

const FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const MAX_MEGAPIXELS = 110;

const notAPicture = (): ApiError =>
  new ApiError('unsupported', 'This file isn’t a picture we can read. Use a JPEG, PNG or WebP.');

/** Decodes an uploaded picture and encodes it anew: upright, and without any of its metadata. */
export async function reencodePicture(
  upload: Upload,
  encode: (picture: Sharp) => Sharp,
): Promise<Buffer> {
  const original = await buffer(upload);
  try {
    const picture = sharp(original, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await picture.metadata();
    if (!FORMATS.includes(format)) throw notAPicture();
    if (width * height > MAX_MEGAPIXELS * 1e6) {
      throw new ApiError('tooLarge', `This picture has over ${MAX_MEGAPIXELS} megapixels.`);
    }
    return await encode(picture).toBuffer();
  } catch (error) {
    throw error instanceof ApiError ? error : notAPicture();
  }
}
