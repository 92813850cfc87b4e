import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

/** Adds the `app` driver, and fails any test that logs a console error or requests another origin. */
export const test = baseTest.extend({
  // One page for each worker keeps the compiled bundle cached, which halves the run time. A failure starts a new worker.
  workerPage: [
    async ({ browser }, use, { project }) => use(await (await browser.newContext(project.use)).newPage()),
    { scope: 'worker' },
  ],
  page: ({ workerPage }, use) => use(workerPage),
  context: ({ workerPage }, use) => use(workerPage.context()),

  app: async ({ page, context, baseURL }, use) => {
    const app = new AppDriver(page);
    await context.setOffline(false);
    await page.emulateMedia({ colorScheme: 'light', reducedMotion: 'no-preference' });
    await app.deleteAppData();

    const violations = [];
    const listeners = {
      console: (message) => message.type() === 'error' && violations.push(`console.error: ${message.text()}`),
      weberror: (webError) => violations.push(`uncaught: ${webError.error().message}`),
      request: (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) violations.push(`request: ${url}`);
      },
    };
    for (const [event, listener] of Object.entries(listeners)) context.on(event, listener);
    await use(app);
    for (const [event, listener] of Object.entries(listeners)) context.off(event, listener);
    expect(violations).toEqual([]);
  },
});
