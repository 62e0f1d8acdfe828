import { cacheFile, chooseFiles } from '../chooseFiles';

/** As on a phone, a photo that cannot be decoded is handed on as it is. */
async function resized(file, { maxWidth, maxHeight, quality }) {
  const image = await createImageBitmap(file).catch(() => undefined);
  const scale = image ? Math.min(maxWidth / image.width, maxHeight / image.height) : 1;
  if (scale >= 1) return file;
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({
    type: file.type === 'image/png' ? file.type : 'image/jpeg',
    quality,
  });
}

export async function launchImageLibrary({ selectionLimit = 1, ...options }) {
  const files = await chooseFiles({
    accept: 'image/*,.heic,.heif',
    multiple: selectionLimit !== 1,
  });
  if (!files.length) return { didCancel: true };
  const assets = files.slice(0, selectionLimit || undefined).map(async file => {
    const blob = await resized(file, options);
    return {
      uri: await cacheFile(blob, 'rn_image_picker_lib_temp'),
      fileName: file.name,
      fileSize: blob.size,
      type: blob.type === 'image/png' ? blob.type : 'image/jpg',
    };
  });
  return { assets: await Promise.all(assets) };
}

export const launchCamera = options => launchImageLibrary({ ...options, selectionLimit: 1 });
