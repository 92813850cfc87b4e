import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { TOURS } from './support/screenTour';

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

// The scheme is set before the page loads: a page that is rendering can miss the event of a later change.
for (const colorScheme of ['light', 'dark']) {
  for (const [name, runTour] of Object.entries(TOURS)) {
    test(`axe finds nothing serious in the ${name} tour, in ${colorScheme}`, async ({ app, page }) => {
      test.slow();
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      // Polled, since text that is still fading in has too little contrast.
      await runTour(app, (stateName) =>
        expect.poll(() => findSeriousViolations(page), { message: stateName }).toEqual([]),
      );
    });
  }
}
