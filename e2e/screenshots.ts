import { test } from '@playwright/test';
import { addParameter } from './support/actions';
import { overrideFontScale, scaleRenderedText } from './support/largeText';
import { reachScreenState, SCREEN_STATES } from './support/screenStates';

const VARIANTS = {
  'width-320': { width: 320, height: 640 },
  'width-390': { width: 390, height: 844 },
  'width-430': { width: 430, height: 932 },
  'long-names': { width: 320, height: 640, scenario: 'long-names' },
  'large-text': { width: 390, height: 844, fontScale: 2 },
};

for (const [variantName, { width, height, scenario, fontScale }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor: 2 });

    for (const [stateName, [url, ...steps]] of Object.entries(SCREEN_STATES)) {
      if (scenario && url.includes('scenario=')) continue;

      test(stateName, async ({ page }) => {
        if (fontScale) await overrideFontScale(page, fontScale);
        await reachScreenState(page, [
          scenario ? addParameter(url, 'scenario', scenario) : url,
          ...steps,
        ]);
        if (fontScale) await scaleRenderedText(page, fontScale);
        // Lists measure their rows again after the text grows.
        await page.waitForTimeout(fontScale ? 500 : 0);
        await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
      });
    }
  });
}
