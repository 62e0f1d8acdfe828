import sharp from 'sharp';

const KEPT_PIXELS = 6e6;
const JPEG_MAX_SIDE = 65_000;
const THUMBNAIL_SIDE = 240;

sharp.concurrency(1);
sharp.cache(false);

/** Prebuilt sharp cannot decode HEIC, so libheif hands it the pixels, already upright. */
async function open(bytes, type) {
  if (!type.startsWith('image/hei')) return sharp(bytes, { autoOrient: true, failOn: 'error' });
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/**
 * An image as an upright JPEG without metadata, and its thumbnail. It is shrunk by area, so that a
 * long till receipt keeps its width.
 */
async function normalise({ bytes, type }) {
  const source = await open(bytes, type);
  const { width, height } = (await source.metadata()).autoOrient;
  const scale = Math.min(1, Math.sqrt(KEPT_PIXELS / (width * height)));
  const side = length => Math.min(JPEG_MAX_SIDE, Math.ceil(length * scale));
  const image = await source
    .resize(side(width), side(height), { fit: 'inside' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { position: 'top' })
    .jpeg({ quality: 70 })
    .toBuffer();
  return { image, thumbnail };
}

/** Null for a file that cannot be decoded, so that a fault of the pool is never blamed on it. */
export default file => normalise(file).catch(() => null);
