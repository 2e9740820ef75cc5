// Renders assets/icon/icon.svg into the asset catalogs. Run it from the project root:
//   npm run generate:icons
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';

interface IconImage {
  outputPath: string;
  pixelSize: number;
  /** Only `rounded` has an alpha channel, which the App Store rejects in an app icon. */
  appearance: 'light' | 'dark' | 'tinted' | 'rounded';
}

const APP_ICON_DIRECTORY = 'ios/Daycoat/Assets.xcassets/AppIcon.appiconset';
const LAUNCH_LOGO_DIRECTORY = 'ios/Daycoat/Assets.xcassets/LaunchLogo.imageset';
const WATCH_ICON_DIRECTORY = 'ios/DaycoatWatch/Assets.xcassets/AppIcon.appiconset';

const IMAGES: IconImage[] = [
  { outputPath: `${APP_ICON_DIRECTORY}/icon.png`, pixelSize: 1024, appearance: 'light' },
  { outputPath: `${APP_ICON_DIRECTORY}/icon-dark.png`, pixelSize: 1024, appearance: 'dark' },
  { outputPath: `${APP_ICON_DIRECTORY}/icon-tinted.png`, pixelSize: 1024, appearance: 'tinted' },
  { outputPath: `${WATCH_ICON_DIRECTORY}/icon.png`, pixelSize: 1024, appearance: 'light' },
  { outputPath: `${LAUNCH_LOGO_DIRECTORY}/logo@2x.png`, pixelSize: 192, appearance: 'rounded' },
  { outputPath: `${LAUNCH_LOGO_DIRECTORY}/logo@3x.png`, pixelSize: 288, appearance: 'rounded' },
];

const PAGE_STYLE = 'body { margin: 0 } svg { display: block } .rounded svg { border-radius: 23% }';

async function generateIcons(): Promise<void> {
  const svg = readFileSync('assets/icon/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { outputPath, pixelSize, appearance } of IMAGES) {
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(`<style>${PAGE_STYLE}</style><body class="${appearance}">${svg}</body>`);
    await page.screenshot({ path: outputPath, omitBackground: appearance === 'rounded' });
  }
  await browser.close();
}

void generateIcons();
