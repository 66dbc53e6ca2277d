// npm run icons   draws both phones' icons and splash logos from assets/icon
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ANDROID_FOLDER = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_FOLDER = 'ios/Linnet/Images.xcassets';
const IOS_SCALES = [2, 3];
const IOS_ICON_PIXELS = 1024;

/** The layers have the size of an Android adaptive icon, of which only the middle shows. */
const LAYER_POINTS = 108;
const SHOWN_POINTS = 72;
const SPLASH_POINTS = 288;
const SVG_DOTS_PER_INCH = 72;

const AS_STENCIL = `
  [fill] { fill: white }
  [fill="none"] { fill: none }
  [stroke] { stroke: white }
  .hole { fill: black }
  .apart { stroke: black; stroke-width: 5; paint-order: stroke }`;

function layer(name: 'foreground' | 'background', pixels: number, stylesheet?: string) {
  const density = (SVG_DOTS_PER_INCH * pixels) / LAYER_POINTS;
  return sharp(`assets/icon/${name}.svg`, { density, svg: { stylesheet } });
}

/** Android colours this one itself, and reads only how opaque each pixel is. */
async function monochrome(pixels: number) {
  const stencil = await layer('foreground', pixels, AS_STENCIL)
    .flatten({ background: 'black' })
    .extractChannel('green')
    .toBuffer();
  return sharp({
    create: { width: pixels, height: pixels, channels: 3, background: 'black' },
  }).joinChannel(stencil);
}

/** The App Store refuses an icon that has an alpha channel. */
async function iosIcon() {
  const pixels = (IOS_ICON_PIXELS * LAYER_POINTS) / SHOWN_POINTS;
  const margin = (pixels - IOS_ICON_PIXELS) / 2;
  const both = await layer('background', pixels)
    .composite([{ input: await layer('foreground', pixels).toBuffer() }])
    .toBuffer();
  return sharp(both)
    .extract({ left: margin, top: margin, width: IOS_ICON_PIXELS, height: IOS_ICON_PIXELS })
    .removeAlpha();
}

async function save(file: string, picture: Sharp) {
  await mkdir(dirname(file), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(file);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const icon = `${ANDROID_FOLDER}/mipmap-${density}/ic_launcher`;
  await save(`${icon}_background.png`, layer('background', LAYER_POINTS * scale));
  await save(`${icon}_foreground.png`, layer('foreground', LAYER_POINTS * scale));
  await save(`${icon}_monochrome.png`, await monochrome(LAYER_POINTS * scale));
  await save(
    `${ANDROID_FOLDER}/drawable-${density}/bootsplash_logo.png`,
    layer('foreground', SPLASH_POINTS * scale),
  );
}

await save(`${IOS_FOLDER}/AppIcon.appiconset/icon.png`, await iosIcon());
for (const scale of IOS_SCALES) {
  await save(
    `${IOS_FOLDER}/BootSplashLogo.imageset/logo@${scale}x.png`,
    layer('foreground', SPLASH_POINTS * scale),
  );
}
