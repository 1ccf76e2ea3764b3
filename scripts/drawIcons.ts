import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Lonsira/Images.xcassets';
/** For Android 7, which has no adaptive icons. */
const LAUNCHER_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const LAUNCH_MARK_POINTS = 160;

// The drawing is 96 units wide, and its first path is the ground.
const icon = readFileSync('src/assets/icon.svg', 'utf8');
const ground = /<path id="ground" (fill="[^"]+")[^>]+>/;
const mark = icon.replace(ground, '');
const roundIcon = icon.replace(ground, '<circle cx="48" cy="48" r="47" $1/>');

function write(file: string, content: string | Buffer): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

function draw(svg: string, pixels: number): Sharp {
  return sharp(Buffer.from(svg)).resize(pixels).png({ compressionLevel: 9 });
}

/** A launcher shows the middle 72 of an adaptive icon's 108 units. */
function adaptiveMark(): string {
  const paths = [...mark.matchAll(/fill="([^"]+)" d="([^"]+)"/g)].map(
    ([, fill, outline]) => `<path android:fillColor="${fill}" android:pathData="${outline}" />`,
  );
  return `<!-- Written by scripts/drawIcons.ts from src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        ${paths.join('\n        ')}
    </group>
</vector>
`;
}

write(`${ANDROID}/drawable/mark.xml`, adaptiveMark());
for (const [density, pixels] of Object.entries(LAUNCHER_PIXELS)) {
  write(`${ANDROID}/mipmap-${density}/ic_launcher.png`, await draw(roundIcon, pixels).toBuffer());
}

// The App Store refuses an icon with an alpha channel.
write(`${IOS}/AppIcon.appiconset/icon.png`, await draw(icon, 1024).removeAlpha().toBuffer());
for (const scale of [2, 3]) {
  const image = await draw(mark, LAUNCH_MARK_POINTS * scale).toBuffer();
  write(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, image);
}
