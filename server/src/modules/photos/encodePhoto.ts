import {createInputError} from '@dueback/domain/api/errors';
import createConcurrencyLimit from 'p-limit';
import sharp from 'sharp';

const MAX_INPUT_MEGAPIXELS = 80;
const PIXELS_PER_MEGAPIXEL = 1_000_000;
const MAX_OUTPUT_EDGE_PIXELS = 1024;
const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

// No photo is processed twice, so the operation cache would only hold memory.
sharp.cache(false);
// Each photo in progress holds tens of megabytes, so photos are encoded one at a time, on two threads.
sharp.concurrency(2);
const limitConcurrency = createConcurrencyLimit(1);

function rejectUnreadablePhoto(): never {
  throw createInputError(
    'file',
    'This file cannot be read as a photo. Choose a JPEG, PNG or WebP image.',
  );
}

/** Returns `content` as an upright, downscaled JPEG without metadata, or throws `invalid_input`. */
export async function encodePhoto(content: Buffer): Promise<Buffer> {
  if (content.length === 0) {
    rejectUnreadablePhoto();
  }
  // `metadata` decodes no pixels, so the limit is checked below, with a message of its own.
  const image = sharp(content, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const {format, width, height} = await image
    .metadata()
    .catch(rejectUnreadablePhoto);
  if (!RASTER_FORMATS.includes(format)) {
    rejectUnreadablePhoto();
  }
  if (width * height > MAX_INPUT_MEGAPIXELS * PIXELS_PER_MEGAPIXEL) {
    throw createInputError(
      'file',
      `This photo is larger than ${MAX_INPUT_MEGAPIXELS} megapixels. Choose a smaller one.`,
    );
  }
  const pipeline = image
    .resize(MAX_OUTPUT_EDGE_PIXELS, MAX_OUTPUT_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg();
  return limitConcurrency(() => pipeline.toBuffer()).catch(
    rejectUnreadablePhoto,
  );
}
