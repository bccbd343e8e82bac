// Renders assets/icon.svg to every app icon and launch logo. Run with `npm run icons`.
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import { findChromium } from '../dev/findChromium';
import { palettes } from '../src/theme/palettes';

const IOS_DIRECTORY = 'ios/Florula/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ABOUT_ICON_PATH = 'src/features/settings/about/appIcon.json';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const PAGE_CSS = 'html { overflow: hidden } body { margin: 0 } svg { display: block }';
const LOGO_CSS = '#background { display: none }';
const LIGHT_LOGO_CSS = `${LOGO_CSS} #pin { fill: ${palettes.light.accent} }`;
const MONOCHROME_CSS = '#pin, #leaves { fill: #fff } #center { display: none }';
/** Android shows the middle two thirds of an adaptive icon layer or launch logo. */
const BLEED_CSS = 'svg { overflow: visible; scale: calc(2 / 3) }';

interface IconVariant {
  /** Pixels. */
  size: number;
  css: string;
  path?: string;
}

function listIosVariants(): IconVariant[] {
  const iconDirectory = `${IOS_DIRECTORY}/AppIcon.appiconset`;
  const logoDirectory = `${IOS_DIRECTORY}/LaunchLogo.imageset`;
  const tintedCss = `${MONOCHROME_CSS} #background { fill: #000 }`;
  return [
    { path: `${iconDirectory}/light.png`, size: 1024, css: '' },
    { path: `${iconDirectory}/dark.png`, size: 1024, css: LOGO_CSS },
    { path: `${iconDirectory}/tinted.png`, size: 1024, css: tintedCss },
    ...[2, 3].flatMap((scale) => [
      { path: `${logoDirectory}/light@${scale}x.png`, size: 192 * scale, css: LIGHT_LOGO_CSS },
      { path: `${logoDirectory}/dark@${scale}x.png`, size: 192 * scale, css: LOGO_CSS },
    ]),
  ];
}

function listAndroidVariants(): IconVariant[] {
  const resources = [
    ['mipmap', 'ic_launcher', 48, 'svg { border-radius: 50%; scale: 0.92 }'],
    ['mipmap', 'ic_launcher_background', 108, `${BLEED_CSS} #logo { display: none }`],
    ['mipmap', 'ic_launcher_foreground', 108, `${BLEED_CSS} ${LOGO_CSS}`],
    ['mipmap', 'ic_launcher_monochrome', 108, `${BLEED_CSS} ${LOGO_CSS} ${MONOCHROME_CSS}`],
    ['drawable', 'launch_logo', 288, `${BLEED_CSS} ${LIGHT_LOGO_CSS}`],
    ['drawable-night', 'launch_logo', 288, `${BLEED_CSS} ${LOGO_CSS}`],
  ] as const;
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    resources.map(([directory, name, sizeDp, css]) => ({
      path: `${ANDROID_DIRECTORY}/${directory}-${density}/${name}.png`,
      size: sizeDp * scale,
      css,
    }))
  );
}

async function renderVariant(page: Page, { size, css, path }: IconVariant): Promise<Buffer> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>${PAGE_CSS} ${css}</style>${svg}`);
  return page.screenshot({ path, omitBackground: true });
}

async function main() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const variant of [...listIosVariants(), ...listAndroidVariants()]) {
    await renderVariant(page, variant);
  }
  await renderVariant(page, { path: 'dev/public/favicon.png', size: 64, css: '' });
  const aboutIcon = await renderVariant(page, { size: 288, css: '' });
  const imageSource = { uri: `data:image/png;base64,${aboutIcon.toString('base64')}` };
  writeFileSync(ABOUT_ICON_PATH, `${JSON.stringify(imageSource, null, 2)}\n`);
  await browser.close();
}

main();
