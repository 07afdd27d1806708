import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { runCommand } from '../runCommand';

const LOGO_PATH = 'assets/icon/logo.svg';
const NOTIFICATION_LOGO_PATH = 'assets/icon/notification.svg';
const IOS_ASSET_DIRECTORY = 'ios/Wingclock/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const BACKGROUND_COLOR = '#0A0F16';
const SPLASH_LOGO_SIZE = 120;

/** A square PNG with a centred logo. Sizes are in density-independent units; `scale` converts them to pixels. */
interface IconSpec {
  outputPath: string;
  size: number;
  logoSize: number;
  scale: number;
  logoPath?: string;
  /** Transparent when omitted. */
  background?: { color: string; cornerRadius: number };
  isGrayscale?: boolean;
}

function listIosIcons(): IconSpec[] {
  const directory = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`;
  const appIcon = { size: 1024, logoSize: 784, scale: 1 };
  return [
    {
      ...appIcon,
      outputPath: `${directory}/icon.png`,
      background: { color: BACKGROUND_COLOR, cornerRadius: 0 },
    },
    { ...appIcon, outputPath: `${directory}/icon-dark.png` },
    {
      ...appIcon,
      outputPath: `${directory}/icon-tinted.png`,
      background: { color: '#000000', cornerRadius: 0 },
      isGrayscale: true,
    },
    ...[1, 2, 3].map((scale) => ({
      outputPath: `${IOS_ASSET_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`,
      size: SPLASH_LOGO_SIZE,
      logoSize: SPLASH_LOGO_SIZE,
      scale,
    })),
  ];
}

function listAndroidIcons(): IconSpec[] {
  return Object.entries(ANDROID_SCALE_BY_DENSITY).flatMap(([density, scale]) => {
    const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;
    const background = { color: BACKGROUND_COLOR, cornerRadius: 10 };
    return [
      { outputPath: `${mipmapDirectory}/ic_launcher.png`, size: 48, logoSize: 36, scale, background },
      // A launcher masks an adaptive icon to its central 72 dp.
      { outputPath: `${mipmapDirectory}/ic_launcher_foreground.png`, size: 108, logoSize: 52, scale },
      {
        outputPath: `${drawableDirectory}/bootsplash_logo.png`,
        size: 288,
        logoSize: SPLASH_LOGO_SIZE,
        scale,
      },
      {
        outputPath: `${drawableDirectory}/ic_notification.png`,
        size: 24,
        logoSize: 20,
        scale,
        logoPath: NOTIFICATION_LOGO_PATH,
      },
    ];
  });
}

function createBackgroundSvg({ size, scale, background }: IconSpec): Buffer {
  const { color, cornerRadius } = background ?? { color: 'none', cornerRadius: 0 };
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size * scale}" height="${size * scale}">
      <rect width="100%" height="100%" rx="${cornerRadius * scale}" fill="${color}"/>
    </svg>`,
  );
}

async function writeIcon(icon: IconSpec): Promise<void> {
  const { outputPath, logoSize, scale, logoPath = LOGO_PATH, background, isGrayscale = false } = icon;
  const logo = await sharp(logoPath)
    .resize(logoSize * scale)
    .grayscale(isGrayscale)
    .toBuffer();
  const image = sharp(createBackgroundSvg(icon)).composite([{ input: logo }]);
  if (background?.cornerRadius === 0) {
    // App Store Connect rejects an app icon with an alpha channel.
    image.removeAlpha();
  }
  await mkdir(dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

void runCommand({ script: 'native:icons' }, async () => {
  const icons = [...listIosIcons(), ...listAndroidIcons()];
  await Promise.all(icons.map(writeIcon));
  console.log(`Wrote ${icons.length} images.`);
});
