// Renders every PNG in assets/ from assets/icon.svg, in Chromium.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PALETTES } from '@/theme/colors';

import { runCommand } from './commandLine';
import { launchBrowser } from '../e2e/browser';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

// Android shows only the middle two thirds of an adaptive icon.
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';
const KAYAK_VIEW_BOX = '64 120 896 896';
const KAYAK_ONLY = '#scene { display: none }';

function buildSplashCss(ringColor: string): string {
  return `svg { box-sizing: border-box; border-radius: 50%; border: 12px solid ${ringColor} }`;
}

const IMAGES = [
  { fileName: 'icon.png', size: 1024, isOpaque: true },
  {
    fileName: 'adaptive-background.png',
    size: 1024,
    isOpaque: true,
    viewBox: ADAPTIVE_VIEW_BOX,
    css: '#kayak { display: none }',
  },
  { fileName: 'adaptive-foreground.png', size: 1024, viewBox: ADAPTIVE_VIEW_BOX, css: KAYAK_ONLY },
  { fileName: 'notification-icon.png', size: 96, viewBox: KAYAK_VIEW_BOX, css: KAYAK_ONLY },
  { fileName: 'splash-light.png', size: 768, css: buildSplashCss(PALETTES.light.surface) },
  { fileName: 'splash-dark.png', size: 768, css: buildSplashCss(PALETTES.dark.border) },
];

void runCommand(async () => {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await launchBrowser();
  for (const { fileName, size, isOpaque = false, viewBox, css = '' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const framedSvg = viewBox ? svg.replace(/viewBox="[^"]+"/, `viewBox="${viewBox}"`) : svg;
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; width: 100vw; height: 100vh } ${css}</style>${framedSvg}`,
    );
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: !isOpaque });
  }
  await browser.close();
});
