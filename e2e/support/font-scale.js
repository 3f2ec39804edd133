// A browser has no equivalent of the phone's font size setting, and react-native-web ignores the
// props that limit it. This module applies both to the rendered page.

/** Runs in the page. Scales each text element once, up to the limit that its props set. */
function observeTextElements(fontScale) {
  const scaledElements = new WeakSet();

  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function scaleNewElements() {
    // Every size is read before any is written, because nested text inherits its size.
    const measurements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] *')]
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = Math.min(fontScale, getMaxScale(element));
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      scaledElements.add(element);
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

/** Takes effect from the next navigation of `page`. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(observeTextElements, fontScale);
  // `useWindowDimensions` reports the constant `fontScale: 1` in a browser.
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
