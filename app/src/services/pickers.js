import {
  CachesDirectoryPath,
  hash,
  readFile,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { askPermission } from './permissions';
import { removePath } from './scratch';

// The width keeps small print legible. The height is loose, so that a long receipt keeps its width.
const PHOTO = { mediaType: 'photo', maxWidth: 2000, maxHeight: 8000, quality: 0.8 };

// An Android gallery may hand over the member's own file, which must never be deleted. iOS names
// the same folder both with and without /private.
const isOurCopy = path =>
  [CachesDirectoryPath, TemporaryDirectoryPath].some(folder =>
    path.includes(folder.replace(/^\/private/, '')),
  );

/**
 * Each picker gives `{ files, fault }`, with no files if the member cancelled. A file is the
 * library's plain copy: `read()` gives its `{ base64, sha256 }`, and `release()` deletes it.
 */
function pickedFile(uri, details) {
  const path = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  return {
    ...details,
    read: async () => ({
      base64: await readFile(path, 'base64'),
      sha256: await hash(path, 'sha256'),
    }),
    release: () => isOurCopy(path) && removePath(path),
  };
}

function fromImagePicker({ assets = [], errorCode }) {
  const files = assets.map(({ uri, fileName, type, fileSize }) =>
    pickedFile(uri, { name: fileName, type, size: fileSize }),
  );
  return {
    files,
    fault: errorCode && (errorCode === 'camera_unavailable' ? 'noCamera' : 'unopened'),
  };
}

export async function takePhoto() {
  if (!(await askPermission('camera'))) return { files: [], fault: 'cameraDenied' };
  return fromImagePicker(await launchCamera(PHOTO));
}

export const pickPhotos = async selectionLimit =>
  fromImagePicker(
    await launchImageLibrary({ ...PHOTO, selectionLimit, assetRepresentationMode: 'compatible' }),
  );

export async function pickDocuments() {
  const picked = await pick({ type: [types.pdf, types.images], allowMultiSelection: true }).catch(
    error => {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    },
  );
  if (!picked.length) return { files: [] };
  const copies = await keepLocalCopy({
    files: picked.map(({ uri }, index) => ({ uri, fileName: `picked-${index}` })),
    destination: 'cachesDirectory',
  });
  const files = picked.flatMap(({ name, type, size }, index) =>
    copies[index].status === 'success'
      ? pickedFile(copies[index].localUri, { name: name ?? 'receipt', type, size })
      : [],
  );
  return { files, fault: files.length < picked.length ? 'unopened' : undefined };
}
