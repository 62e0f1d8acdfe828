import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';

const FOLDER = `${CachesDirectoryPath}/rafiq`;

export const removePath = async path => (await exists(path)) && unlink(path);

/** A plain file for the system to upload, show or share. It lasts until `release` or the next start. */
export async function writeScratch(name, base64) {
  const folder = `${FOLDER}/${uuid()}`;
  await mkdir(folder);
  await writeFile(`${folder}/${name}`, base64, 'base64');
  return { uri: `file://${folder}/${name}`, release: () => removePath(folder) };
}

export const clearScratch = () => removePath(FOLDER);
