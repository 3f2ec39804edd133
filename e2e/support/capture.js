import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/runner/environment.mjs';
import { DESKTOP_VIEWPORT, NARROW_VIEWPORT } from './browser.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const FAILING_IMPACTS = ['serious', 'critical'];
/** A sheet under a dialog. It is unreachable, and react-native-web removes its role meanwhile. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';
const MAX_SCREENSHOT_ATTEMPTS = 10;

/** Overwrites the file until two screenshots in a row are equal, so that no transition shows. */
async function saveStableScreenshot(page, fileName, fullPage) {
  const options = { path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled', fullPage };
  let previousImage;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot(options);
    if (previousImage?.equals(image)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .exclude(COVERED_MODAL_SELECTOR)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));
}

async function captureTheme(page, name, colorScheme, fullPage) {
  await page.emulateMedia({ colorScheme });
  const image = await saveStableScreenshot(page, `${name}.${colorScheme}.png`, fullPage);
  const violations = await listSeriousViolations(page);
  expect.soft(violations, `accessibility violations of ${name}.${colorScheme}`).toEqual([]);
  return image;
}

async function captureViewport(page, fileName, viewport, fullPage) {
  const previousViewport = page.viewportSize();
  await page.setViewportSize(viewport);
  await saveStableScreenshot(page, fileName, fullPage);
  await page.setViewportSize(previousViewport);
}

/** Saves `page` in both themes, and reports its serious accessibility violations as failures. */
export async function capturePage(
  page,
  name,
  { includeNarrow = false, includeDesktop = false, fullPage = false, isThemed = true } = {},
) {
  const darkImage = await captureTheme(page, name, 'dark', fullPage);
  const lightImage = await captureTheme(page, name, 'light', fullPage);
  if (isThemed) {
    expect.soft(darkImage.equals(lightImage), `${name} is identical in both themes`).toBe(false);
  }
  if (includeNarrow) {
    await captureViewport(page, `${name}.narrow.png`, NARROW_VIEWPORT, fullPage);
  }
  if (includeDesktop) {
    await captureViewport(page, `${name}.desktop.png`, DESKTOP_VIEWPORT, fullPage);
  }
}
