import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { mediaLimits, type PhotoSize, photoSize } from '@expat/contract/media';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { getPhotoFileName } from '../paths.ts';
import { isContainerTruncated } from './container.ts';
import type { MediaTask, MediaTaskResult } from './task.ts';

interface Dimensions {
  width: number;
  height: number;
}

interface Bitmap extends Dimensions {
  pixels: Buffer;
  channels: 1 | 2 | 3 | 4;
}

interface EdgeLimits {
  maxShortEdge: number;
  maxLongEdge: number;
}

const edgeLimits: Record<PhotoSize | 'placeholder', EdgeLimits> = {
  full: { maxShortEdge: 1536, maxLongEdge: 4096 },
  card: { maxShortEdge: 900, maxLongEdge: 1440 },
  thumb: { maxShortEdge: 360, maxLongEdge: 720 },
  // ThumbHash accepts at most 100 × 100 pixels.
  placeholder: { maxShortEdge: 64, maxLongEdge: 64 },
};
const maxPixelCount = mediaLimits.photoMegapixels * 1_000_000;

// Matched before any decoder runs, so that the SVG, TIFF and GIF parsers never receive an upload.
const signatures = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF.{4}WEBP/s,
  heic: /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s,
};

// No image is read twice, so the operation cache would only retain memory.
sharp.cache(false);
// libheif prints its decoding errors, which would put plain lines into the JSON log. This affects only this thread.
console.log = () => undefined;

function resizeToFit(image: Sharp, { width, height }: Dimensions, limits: EdgeLimits): Sharp {
  const scale = Math.min(
    1,
    limits.maxShortEdge / Math.min(width, height),
    limits.maxLongEdge / Math.max(width, height),
  );
  const scaleEdge = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return image.resize(scaleEdge(width), scaleEdge(height), { fit: 'fill' });
}

function resizeBitmap({ pixels, ...raw }: Bitmap, limits: EdgeLimits): Sharp {
  return resizeToFit(sharp(pixels, { raw }), raw, limits);
}

/** sharp's prebuilt binary reads HEIC headers but has no HEVC decoder. libheif applies the rotation itself. */
async function openHeic(bytes: Buffer): Promise<Sharp> {
  const { default: decodeHeic } = await import('heic-decode');
  const { width, height, data } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** The only decode of the upload: every stored size is derived from the bitmap that this returns. */
async function decodePhoto(bytes: Buffer, isHeic: boolean): Promise<Bitmap | 'photo_too_large'> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false, failOn: 'truncated' }).metadata();
  if (width * height > maxPixelCount) return 'photo_too_large';

  // The default failOn rejects valid camera files over harmless decoder warnings.
  const image = isHeic ? await openHeic(bytes) : sharp(bytes, { autoOrient: true, failOn: 'truncated' });
  const { autoOrient: uprightDimensions } = await image.metadata();
  const { data, info } = await resizeToFit(image, uprightDimensions, edgeLimits.full)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channels: info.channels };
}

async function computeThumbHash(bitmap: Bitmap): Promise<string> {
  const { data, info } = await resizeBitmap(bitmap, edgeLimits.placeholder)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

export default async function convertPhoto({
  inputPath,
  outputDirectory,
}: MediaTask): Promise<MediaTaskResult> {
  const bytes = await readFile(inputPath);
  const header = bytes.toString('latin1', 0, 12);
  const isSupported = Object.values(signatures).some((signature) => signature.test(header));
  const isHeic = signatures.heic.test(header);
  if (!isSupported || (isHeic && (await isContainerTruncated(inputPath))))
    return { errorCode: 'photo_unreadable' };

  const bitmap = await decodePhoto(bytes, isHeic).catch(() => 'photo_unreadable' as const);
  if (typeof bitmap === 'string') return { errorCode: bitmap };

  // Sequential, so that a worker occupies one thread of the libuv pool that also serves files.
  for (const size of photoSize.options) {
    const encoded = await resizeBitmap(bitmap, edgeLimits[size]).webp({ quality: 78, effort: 2 }).toBuffer();
    await writeFile(join(outputDirectory, getPhotoFileName(size)), encoded);
  }
  return {
    width: bitmap.width,
    height: bitmap.height,
    placeholder: await computeThumbHash(bitmap),
    seconds: null,
  };
}
