import { fromByteArray } from 'base64-js';
import { CachesDirectoryPath, mkdir, writeFile } from './native/@dr.pogodin/react-native-fs';

/** The files chosen in the browser's own dialog; none if it is cancelled. */
export const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  });

/** Copies a Blob into the pretend phone's cache, and gives its address there. */
export async function cacheFile(blob, name) {
  const folder = `${CachesDirectoryPath}/${crypto.randomUUID()}`;
  await mkdir(folder);
  const bytes = new Uint8Array(await blob.arrayBuffer());
  await writeFile(`${folder}/${name}`, fromByteArray(bytes), 'base64');
  return `file://${folder}/${encodeURIComponent(name)}`;
}
