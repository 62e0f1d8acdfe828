import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';

const FOLDER = `${CachesDirectoryPath}/rafiq`;
const PICKED_PHOTO = 'rn_image_picker_lib_temp_';

export const removePath = async path => (await exists(path)) && unlink(path);

/** A plain file for the system to upload, show or share. It lasts until `release` or the next start. */
export async function writeScratch(name, base64) {
  const folder = `${FOLDER}/${uuid()}`;
  await mkdir(folder);
  await writeFile(`${folder}/${name}`, base64, 'base64');
  return { uri: `file://${folder}/${name}`, release: () => removePath(folder) };
}

/** Android may end the app while the camera is open, which leaves the photo here, unencrypted. */
export async function clearScratch() {
  const photos = (await readdir(CachesDirectoryPath)).filter(name => name.startsWith(PICKED_PHOTO));
  const paths = [FOLDER, ...photos.map(name => `${CachesDirectoryPath}/${name}`)];
  await Promise.all(paths.map(removePath));
}
