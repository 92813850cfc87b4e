import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

/** Adds the `app` driver, and fails any test that logs a console error or requests another origin. */
export const test = baseTest.extend({
  app: async ({ page, baseURL }, use) => {
    const violations = [];
    page.on('console', (message) => message.type() === 'error' && violations.push(`console.error: ${message.text()}`));
    page.on('pageerror', (error) => violations.push(`uncaught: ${error.message}`));
    page.context().on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) violations.push(`request: ${url}`);
    });
    await use(new AppDriver(page));
    expect(violations).toEqual([]);
  },
});
