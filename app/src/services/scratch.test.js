import { CachesDirectoryPath, readdir, writeFile } from '@dr.pogodin/react-native-fs';
import { clearScratch, writeScratch } from './scratch';

test('clearing takes our plain files and a photo that the camera left, and nothing else', async () => {
  await writeScratch('statement.pdf', 'AAAA');
  for (const name of ['rn_image_picker_lib_temp_1.jpg', 'http-cache']) {
    await writeFile(`${CachesDirectoryPath}/${name}`, 'AAAA', 'base64');
  }
  await clearScratch();
  expect(await readdir(CachesDirectoryPath)).toEqual(['http-cache']);
});
