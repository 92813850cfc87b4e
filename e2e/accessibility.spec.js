import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { TOURS } from './support/screenTour';

const BACKGROUNDS = { light: 'rgb(246, 248, 252)', dark: 'rgb(16, 20, 27)' };

const findSeriousViolations = async (page) => {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // Legacy mode runs in the page itself, without opening a second one for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
};

for (const [name, runTour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in the ${name} tour, in light and dark`, async ({ app, page }) => {
    test.slow();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await runTour(app, async (stateName) => {
      for (const [colorScheme, background] of Object.entries(BACKGROUNDS)) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('body')).toHaveCSS('background-color', background);
        // Polled, since text that is still fading in has too little contrast.
        await expect.poll(() => findSeriousViolations(page), { message: `${stateName}, ${colorScheme}` }).toEqual([]);
      }
    });
  });
}
