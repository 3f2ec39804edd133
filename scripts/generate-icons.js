/** Render every icon in assets/images from assets/mark.svg, with the Chromium on PATH. */
const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const ASSETS_DIRECTORY = path.resolve(__dirname, '..', 'assets');

const ICONS = [
  { fileName: 'mark.png', size: 256, css: '' },
  { fileName: 'splash-icon.png', size: 1024, css: '' },
  // iOS applies its own mask and rejects transparency.
  { fileName: 'icon.png', size: 1024, css: '#tile { rx: 0 }' },
  // Android shows only the central two thirds of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, css: '#tile { display: none } svg { scale: 0.66 }' },
  // Android uses only the alpha channel of a notification icon.
  {
    fileName: 'notification-icon.png',
    size: 96,
    css: '#tile { display: none } #glyph { stroke: white } svg { scale: 1.4 }',
  },
];

async function generateIcons() {
  const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();

  for (const { fileName, size, css } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>${markSvg}`,
    );
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, 'images', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

generateIcons();
