import { toByteArray } from 'base64-js';
import { readFile } from './native/@dr.pogodin/react-native-fs';

/** An address that the browser can open, for one of the pretend phone's files. */
export const fileUrl = async (path, type) =>
  URL.createObjectURL(new Blob([toByteArray(await readFile(path, 'base64'))], { type }));
