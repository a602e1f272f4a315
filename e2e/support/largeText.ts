// react-native-web ignores the system text size, so these two functions emulate a phone's.

/** Call it before the page loads. It makes `useWindowDimensions` report `fontScale`. */
export function overrideFontScale(page, fontScale) {
  return page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
}

/** Scales the text on screen, honoring each component's own limit. */
export function scaleRenderedText(page, fontScale) {
  return page.evaluate((scale) => {
    const sizes = [...document.querySelectorAll('[dir=auto], input, textarea')].map((element) => {
      let elementScale = scale;
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (; fiber && fiber.stateNode !== element.parentElement; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        elementScale = Math.min(
          elementScale,
          allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? scale),
        );
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize) * elementScale,
        lineHeight: parseFloat(lineHeight) * elementScale,
      };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `${fontSize}px`;
      element.style.lineHeight = `${lineHeight}px`;
    }
  }, fontScale);
}
