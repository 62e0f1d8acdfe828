import { cacheFile, chooseFiles } from '../../chooseFiles';

export const types = { pdf: 'application/pdf', images: 'image/*' };
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const isErrorWithCode = error => 'code' in error;

const chosen = new Map();

export async function pick({ type, allowMultiSelection }) {
  const files = await chooseFiles({ accept: type.join(), multiple: allowMultiSelection });
  if (!files.length) {
    throw Object.assign(new Error('user canceled'), { code: errorCodes.OPERATION_CANCELED });
  }
  return files.map(file => {
    const uri = `content://documents/${crypto.randomUUID()}`;
    chosen.set(uri, file);
    return { uri, name: file.name, type: file.type || null, size: file.size };
  });
}

export const keepLocalCopy = ({ files }) =>
  Promise.all(
    files.map(async ({ uri, fileName }) => ({
      status: 'success',
      sourceUri: uri,
      localUri: await cacheFile(chosen.get(uri), fileName),
    })),
  );
