// Draws the logo, a heart held by the Arabic letter that begins "Rafiq", in every form that the
// phone projects need.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const INDIGO = '#4f46e5';
const ANDROID = 'android/app/src/main/res/drawable';
const IOS = 'ios/Rafiq/Images.xcassets';

// On the 108-unit canvas of an Android adaptive icon, of which the middle 72 show.
const HEART =
  'M48,60 C41.5,55.5 35,50.5 35,43.6 C35,39.3 38.2,36.4 41.9,36.4 C44.5,36.4 46.7,37.8 48,40 ' +
  'C49.3,37.8 51.5,36.4 54.1,36.4 C57.8,36.4 61,39.3 61,43.6 C61,50.5 54.5,55.5 48,60 Z';
const LETTER = 'M69.5,42 C76.5,57 65,77 41,71.5';
const LETTER_WIDTH = 6.5;

async function save(path, content) {
  const file = fileURLToPath(new URL(`../app/${path}`, import.meta.url));
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, content);
}

const picture = (size, radius) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="18 18 72 72">
      <rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${INDIGO}"/>
      <path d="${HEART}" fill="#fff"/>
      <path d="${LETTER}" fill="none" stroke="#fff" stroke-width="${LETTER_WIDTH}" stroke-linecap="round"/>
    </svg>`),
  );

const drawable = (dp, crop) => `<!-- Written by scripts/draw-icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${108 - 2 * crop}" android:viewportHeight="${108 - 2 * crop}">
    <group android:translateX="${-crop}" android:translateY="${-crop}">
        <path android:pathData="${HEART}" android:fillColor="#FFFFFF" />
        <path android:pathData="${LETTER}" android:strokeColor="#FFFFFF" android:strokeWidth="${LETTER_WIDTH}" android:strokeLineCap="round" />
    </group>
</vector>
`;

const round = await picture(288, 36).png().toBuffer();
await save('src/image/logo.png', round);
await save(`${IOS}/Logo.imageset/logo.png`, round);
// The App Store refuses an icon with an alpha channel.
const square = await picture(1024, 0).removeAlpha().png().toBuffer();
await save(`${IOS}/AppIcon.appiconset/icon.png`, square);
await save(`${ANDROID}/ic_launcher_foreground.xml`, drawable(108, 0));
await save(`${ANDROID}/ic_notification.xml`, drawable(24, 30));
