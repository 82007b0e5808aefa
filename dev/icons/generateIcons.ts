/** Renders every native icon from logo.svg. Run from the repository root: `npx tsx dev/icons/generateIcons.ts`. */
import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const LOGO_PATH = 'dev/icons/logo.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Dueback/Images.xcassets';
const ACCENT_COLOR = '#5B5EEF';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

/** Lengths are in density-independent pixels. Every layer is centered. */
interface IconLayout {
  canvasSize: number;
  logoSize: number;
  background?: {size: number; cornerRadius: number};
  isOpaque?: boolean;
}

const LAUNCH_LOGO = {logoSize: 88, background: {size: 128, cornerRadius: 32}};

const ANDROID_LAUNCHER_ICONS: Record<string, IconLayout> = {
  ic_launcher: {
    canvasSize: 48,
    logoSize: 32,
    background: {size: 44, cornerRadius: 10},
  },
  ic_launcher_round: {
    canvasSize: 48,
    logoSize: 32,
    background: {size: 44, cornerRadius: 22},
  },
  ic_launcher_foreground: {canvasSize: 108, logoSize: 48},
};

const ANDROID_DRAWABLES: Record<string, IconLayout> = {
  ic_notification: {canvasSize: 24, logoSize: 20},
  launch_logo: {canvasSize: 288, ...LAUNCH_LOGO},
};

const IOS_APP_ICON: IconLayout = {
  canvasSize: 1024,
  logoSize: 704,
  background: {size: 1024, cornerRadius: 0},
  // The App Store rejects an icon with an alpha channel.
  isOpaque: true,
};

function renderBackground(
  {canvasSize, background}: IconLayout,
  scale: number,
): Buffer {
  const {size, cornerRadius} = background ?? {size: 0, cornerRadius: 0};
  const offset = (canvasSize - size) / 2;
  const canvasSizePx = canvasSize * scale;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasSizePx}" height="${canvasSizePx}" viewBox="0 0 ${canvasSize} ${canvasSize}">
      <rect x="${offset}" y="${offset}" width="${size}" height="${size}" rx="${cornerRadius}" fill="${ACCENT_COLOR}"/>
    </svg>`,
  );
}

async function writeIcon(
  outputPath: string,
  layout: IconLayout,
  scale: number,
): Promise<void> {
  const logo = await sharp(LOGO_PATH)
    .resize(layout.logoSize * scale)
    .toBuffer();
  const icon = sharp(renderBackground(layout, scale)).composite([
    {input: logo},
  ]);
  if (layout.isOpaque) {
    icon.removeAlpha();
  }
  await mkdir(path.dirname(outputPath), {recursive: true});
  await icon.png({compressionLevel: 9}).toFile(outputPath);
}

async function writeAndroidIcons(
  resourceType: 'mipmap' | 'drawable',
  layouts: Record<string, IconLayout>,
): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const outputDirectory = `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}`;
    for (const [name, layout] of Object.entries(layouts)) {
      await writeIcon(`${outputDirectory}/${name}.png`, layout, scale);
    }
  }
}

async function generateIcons(): Promise<void> {
  await writeAndroidIcons('mipmap', ANDROID_LAUNCHER_ICONS);
  await writeAndroidIcons('drawable', ANDROID_DRAWABLES);
  await writeIcon(
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    IOS_APP_ICON,
    1,
  );
  for (const scale of IOS_SCALES) {
    await writeIcon(
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      {canvasSize: 128, ...LAUNCH_LOGO},
      scale,
    );
  }
}

void generateIcons();
