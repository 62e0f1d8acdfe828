import { Problem } from '@rafiq/rules/common/problem';

export const PDF = 'application/pdf';
const MAX_MEGAPIXELS = 64;

const IMAGE = /^image\/(jpeg|png|webp|gif|tiff|avif|hei[cf](-sequence)?)$/;

/**
 * A file's type by its content, from its header alone, so that a bad file is refused before any
 * is decoded. Throws the `Problem` that names the file by its `position`.
 */
export async function inspect(bytes, position) {
  const { fileTypeFromBuffer } = await import('file-type');
  const { mime } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  const damaged = new Problem('receiptDamaged', { position });
  if (mime === PDF) {
    if (bytes.lastIndexOf('%%EOF') < 0) throw damaged;
    return mime;
  }
  if (!IMAGE.test(mime)) throw new Problem('receiptType', { position });

  const { default: sharp } = await import('sharp');
  const { width, height, pages } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(damaged));
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Problem('receiptPixels', { position, megapixels: MAX_MEGAPIXELS });
  }
  if (mime === 'image/tiff' && pages > 1) throw new Problem('receiptPages', { position });
  return mime;
}
